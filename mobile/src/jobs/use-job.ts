import type { JobTool } from '@multitool/contract';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStorage } from '../storage/storage.ts';
import { useLocalQuery } from '../storage/use-local-query.ts';
import { getJob, latestJobOnScreen, markEndedJobsSeen } from './job-rows.ts';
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
  const itemId = focused && job?.result && job.seenAt === null ? job.itemId : null;
  useEffect(() => {
    if (itemId !== null) void storage.write((sql) => markEndedJobsSeen(sql, itemId));
  }, [storage, itemId, job?.id]);
}

/**
 * The job that a tool's screen shows: its latest, or the one that its route names until another
 * starts. Null if that began before `since` or the user saw it end on an earlier visit, and
 * undefined while it is being read.
 */
export function useScreenJob<Name extends JobTool>(
  screen: string,
  tool: Name,
  since = '',
): LocalJob<Name> | null | undefined {
  const [openedAt] = useState(() => new Date().toISOString());
  const { jobId } = useLocalSearchParams<{ jobId?: string }>();
  const found = useLocalQuery(['screenJob', screen, tool, jobId, openedAt], async (sql) => {
    const latest = await latestJobOnScreen(sql, screen, tool);
    const isNew = latest && latest.createdAt >= openedAt;
    return jobId && !isNew ? getJob<Name>(sql, jobId) : latest;
  });
  const isPutAside = found && found.createdAt < since;
  const wasSeen = found?.seenAt && found.seenAt < openedAt;
  const job = isPutAside || wasSeen ? null : found;
  useMarkSeen(job);
  return job;
}
