import type { JobTool } from '@multitool/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStorage } from '../storage/storage.ts';
import { useLocalQuery } from '../storage/use-local-query.ts';
import { latestJobOnScreen, markEndedJobsSeen } from './job-rows.ts';
import type { LocalJob } from './local-job.ts';
import type { Progress } from './progress.ts';
import { useJobTracker } from './tracker.ts';

/** One field of a running job's progress. Only the component that asks renders again. */
export function useProgress<Field extends keyof Progress>(
  jobId: string,
  field: Field,
): Progress[Field] {
  const { progress } = useJobTracker();
  return useSyncExternalStore(progress.subscribe, () => progress.get(jobId)[field]);
}

/** Takes a job off Home once the user is looking at how it ended. */
export function useMarkSeen(job: LocalJob | null | undefined): void {
  const storage = useStorage();
  const focused = useIsFocused();
  const screen = focused && job?.result && job.seenAt === null ? job.screen : null;
  useEffect(() => {
    if (screen !== null) void storage.write((sql) => markEndedJobsSeen(sql, screen));
  }, [storage, screen, job?.id]);
}

/**
 * The job that a tool's screen shows: its latest, unless the user saw that end on an earlier visit.
 * Null when there is none, and undefined while it is being read.
 */
export function useScreenJob<Name extends JobTool>(
  screen: string,
  tool: Name,
): LocalJob<Name> | null | undefined {
  const [openedAt] = useState(() => new Date().toISOString());
  const job = useLocalQuery(['screenJob', screen, tool], (sql) =>
    latestJobOnScreen(sql, screen, tool),
  );
  useMarkSeen(job);
  return job?.seenAt && job.seenAt < openedAt ? null : job;
}
