import { ToolExamples, ToolIntro } from '../../results/tool-intro.tsx';
import { useDraft } from '../../storage/drafts.ts';
import type { Kept } from '../../storage/kept-values.ts';
import { ScrollColumn } from '../../ui/screen.tsx';
import type { ChatDraft } from './chat-draft.ts';
import type { Mode } from './use-ask.ts';

export function Welcome({ mode, kept }: { mode: Mode; kept: Kept<ChatDraft> }) {
  const [{ next }, update] = useDraft(kept);
  return (
    <ScrollColumn>
      <ToolIntro tool={mode} />
      {next.text === '' && (
        <ToolExamples tool={mode} onPick={(text) => update({ next: { ...next, text } })} />
      )}
    </ScrollColumn>
  );
}
