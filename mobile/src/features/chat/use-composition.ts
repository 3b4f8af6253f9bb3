import { readyForMore } from '../../jobs/tools/transcript.ts';
import { useAttachment } from '../../results/pictures/attachment.tsx';
import { useDictation } from '../../results/speech/use-dictation.ts';
import { useDraft } from '../../storage/drafts.ts';
import type { Kept } from '../../storage/kept-values.ts';
import { useStorage } from '../../storage/storage.ts';
import type { ChatDraft, Composition } from './chat-draft.ts';

/** The question in the composer, and the three ways to add to it: typing, a photo and dictation. */
export function useComposition(
  kept: Kept<ChatDraft>,
  { dictateAtOnce }: { dictateAtOnce: boolean },
) {
  const { values } = useStorage();
  const [draft, update] = useDraft(kept);
  const { text, attachmentPath } = draft.edit ?? draft.next;

  // A photo arrives seconds after the tap, so the draft is read afresh.
  function change(changes: Partial<Composition>) {
    const { next, edit } = values.get(kept);
    update(edit ? { edit: { ...edit, ...changes } } : { next: { ...next, ...changes } });
  }

  return {
    text,
    attachmentPath,
    edit: draft.edit,
    stopEditing: () => update({ edit: null }),
    setText: (typed: string) => change({ text: typed }),
    attachment: useAttachment({
      folder: kept.key,
      path: attachmentPath,
      onChange: (photo) => change({ attachmentPath: photo?.path ?? null }),
    }),
    dictation: useDictation({
      onText: (words) => change({ text: readyForMore(text) + words }),
      autoStart: dictateAtOnce,
    }),
  };
}
