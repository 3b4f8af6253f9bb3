import type { Photo } from '../../jobs/tools/pictures.ts';
import { draft, useDraft } from '../../storage/drafts.ts';
import { usePhotoPicker } from './use-photo-picker.ts';

export type PhotoTool = 'edit' | 'animate';

const BLANK: { photo: Photo | null; prompt: string } = { photo: null, prompt: '' };

/** The photo and the words that are waiting on a tool's screen. */
export function usePhotoDraft(tool: PhotoTool) {
  const kept = draft(tool, BLANK);
  const [{ photo, prompt }, update] = useDraft(kept);
  const picker = usePhotoPicker({
    folder: kept.key,
    path: photo?.path ?? null,
    onChange: (picked) => update({ photo: picked }),
  });
  return { kept, photo, picker, prompt, setPrompt: (typed: string) => update({ prompt: typed }) };
}
