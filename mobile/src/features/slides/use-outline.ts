import type { OutlineSlide } from '@multitool/contract';
import { useLayoutEffect } from 'react';
import type { LocalJob } from '../../jobs/local-job.ts';
import { OUTLINE_DRAFT } from '../../results/writing/drafts.ts';
import { useDraft } from '../../storage/drafts.ts';

type Outline = OutlineSlide[] | null;

/** The outline that is being edited. A finished outline job begins one, and a finished deck ends it. */
export function useOutline(
  job: LocalJob<'slides'> | null | undefined,
): [Outline, (outline: Outline) => void] {
  const [{ outline, jobId }, update] = useDraft(OUTLINE_DRAFT);

  // Before the job is marked as seen, after which the next launch would remove it.
  useLayoutEffect(() => {
    if (!job?.result?.output || job.id === jobId) return;
    const slides = job.result.output.slides.map(({ title, bullets }) => ({ title, bullets }));
    update({ jobId: job.id, outline: job.input.step === 'outline' ? slides : null });
  }, [job, jobId, update]);

  return [outline, (changed) => update({ outline: changed })];
}
