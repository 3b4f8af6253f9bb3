import { cleanText, COSTS } from '@multitool/contract';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import { useItemId } from '../../results/item-screen.tsx';
import { CancelJobButton } from '../../results/job-progress.tsx';
import { JobStatus } from '../../results/pictures/job-status.tsx';
import { MediaActions } from '../../results/pictures/media-actions.tsx';
import { NextToolButton } from '../../results/pictures/next-tool-button.tsx';
import { FooterField, isPrompt, UsedPrompt } from '../../results/pictures/prompt.tsx';
import { ToolScreen } from '../../results/tool-screen.tsx';
import { draft, useDraft } from '../../storage/drafts.ts';
import { ScrollColumn } from '../../ui/screen.tsx';
import { BeforeAndAfter } from './before-and-after.tsx';
import { useEdits, useStartEdit } from './use-edits.ts';
import { VersionStrip } from './version-strip.tsx';

const NOTHING_TYPED: { typed: string | null } = { typed: null };

/** A photo with all its versions, any of which can be edited again. */
export function EditedPhotoScreen() {
  const { t } = useTranslation();
  const itemId = useItemId();
  const edits = useEdits(itemId);
  const startEdit = useStartEdit();
  const [{ typed }, update] = useDraft(draft(itemId, NOTHING_TYPED));
  if (!edits) return <ToolScreen title={t('tools.edit')} />;

  const { latest, paths, photo, version } = edits;
  const described = latest.result ? version : latest;
  const fellShort = latest.result?.output === null;
  const prompt = typed ?? (fellShort ? latest.input.prompt : '');

  async function editAgain() {
    if (await startEdit(itemId, { photo, prompt: cleanText(prompt) })) update(NOTHING_TYPED);
  }

  return (
    <ToolScreen
      title={t('tools.edit')}
      footer={
        latest.result ? (
          <>
            <FooterField
              label={version ? t('edit.nextPrompt') : t('edit.prompt')}
              value={prompt}
              onChangeText={(text) => update({ typed: text })}
            />
            <SpendButton
              label={version ? t('edit.again') : t('edit.start')}
              credits={COSTS.edit}
              disabled={!isPrompt(prompt)}
              onPress={editAgain}
            />
          </>
        ) : (
          <CancelJobButton job={latest} />
        )
      }
    >
      {/* iOS would take a drag of the slider for a swipe back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScrollColumn key={latest.id}>
        <JobStatus job={latest} credits={COSTS.edit} />
        <BeforeAndAfter before={version?.input.photo.path} after={photo} />
        {paths.length > 1 && <VersionStrip paths={paths} shown={photo.path} onShow={edits.show} />}
        {version && (
          <MediaActions made={version}>
            <NextToolButton tool="animate" path={version.path} />
          </MediaActions>
        )}
        {described && <UsedPrompt text={described.input.prompt} />}
      </ScrollColumn>
    </ToolScreen>
  );
}
