import { useTranslation } from 'react-i18next';
import { useDraft } from '../../storage/drafts.ts';
import type { Kept } from '../../storage/kept-values.ts';
import { EmptyState, Examples } from '../../ui/empty-state.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { TOOL_LOOK } from '../../ui/tool-look.ts';
import type { ChatDraft } from './chat-draft.ts';

export function Welcome({ mode, kept }: { mode: 'chat' | 'study'; kept: Kept<ChatDraft> }) {
  const { t } = useTranslation();
  const [{ next }, update] = useDraft(kept);
  return (
    <ScrollColumn>
      <EmptyState
        {...TOOL_LOOK[mode]}
        title={t(`${mode}.intro.title`)}
        detail={t(`${mode}.intro.detail`)}
      />
      {next.text === '' && (
        <Examples
          examples={[
            t(`${mode}.examples.first`),
            t(`${mode}.examples.second`),
            t(`${mode}.examples.third`),
          ]}
          onPick={(text) => update({ next: { ...next, text } })}
        />
      )}
    </ScrollColumn>
  );
}
