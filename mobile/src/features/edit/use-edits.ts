import { COSTS } from '@multitool/contract';
import { useState } from 'react';
import { jobsOfItem } from '../../jobs/job-rows.ts';
import type { PhotoInput } from '../../jobs/tools/pictures.ts';
import { useMarkSeen } from '../../jobs/use-job.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { madeFileOf } from '../../results/pictures/made-file.ts';
import { itemRoute } from '../../results/routes.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';

/** Gives a function that starts an edit within an item, and is true if it went out. */
export function useStartEdit(): (itemId: string, input: PhotoInput) => Promise<boolean> {
  const startJob = useStartJob();
  return async (itemId, input) => {
    const screen = itemRoute({ id: itemId, tool: 'edit' });
    return (await startJob({ tool: 'edit', input, itemId, screen }, COSTS.edit)) !== null;
  };
}

/** A photo's original, its versions, and the one in view. Undefined until they have been read. */
export function useEdits(itemId: string) {
  const jobs = useLocalQuery(['edits', itemId], (sql) => jobsOfItem(sql, itemId, ['edit'])) ?? [];
  const [choice, setChoice] = useState<{ path: string; moment: string }>();
  const [first, latest] = [jobs[0], jobs.at(-1)];
  useMarkSeen(latest);
  if (!first || !latest) return undefined;

  const versions = jobs.flatMap((job) => madeFileOf(job) ?? []);
  // A choice holds until the next edit starts or ends.
  const moment = `${latest.id}/${versions.length}`;
  const newest = madeFileOf(latest)?.path ?? latest.input.photo.path;
  const path = choice?.moment === moment ? choice.path : newest;
  return {
    latest,
    paths: [first.input.photo.path, ...versions.map((version) => version.path)],
    // Every version has the original's size.
    photo: { ...first.input.photo, path },
    /** Undefined while the original is in view. */
    version: versions.find((version) => version.path === path),
    show: (chosen: string) => setChoice({ path: chosen, moment }),
  };
}
