import { cleanText, COSTS } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import type { LocalJob } from '../../jobs/local-job.ts';
import type { Photo } from '../../jobs/tools/pictures.ts';
import { FooterField, isPrompt } from '../../results/pictures/prompt.tsx';
import { draft, useDraft } from '../../storage/drafts.ts';
import { useStartEdit } from './use-edits.ts';

const NOTHING_TYPED: { typed: string | null } = { typed: null };

interface NextEditProps {
  /** The last edit. If it made no picture, its words are given back. */
  latest: LocalJob<'edit'>;
  photo: Photo;
  isOriginal: boolean;
}

/** Asks for a change to the picture that is in view. */
export function NextEdit({ latest, photo, isOriginal }: NextEditProps) {
  const { t } = useTranslation();
  const startEdit = useStartEdit();
  const [{ typed }, update] = useDraft(draft(latest.itemId, NOTHING_TYPED));
  const prompt = typed ?? (latest.result?.output ? '' : latest.input.prompt);

  async function start() {
    if (await startEdit(latest.itemId, { photo, prompt: cleanText(prompt) })) update(NOTHING_TYPED);
  }

  return (
    <>
      <FooterField
        label={isOriginal ? t('edit.prompt') : t('edit.nextPrompt')}
        value={prompt}
        onChangeText={(text) => update({ typed: text })}
      />
      <SpendButton
        label={isOriginal ? t('edit.start') : t('edit.again')}
        credits={COSTS.edit}
        disabled={!isPrompt(prompt)}
        onPress={start}
      />
    </>
  );
}
