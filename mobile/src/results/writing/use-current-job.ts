import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useScreenJob } from '../../jobs/use-job.ts';
import { toolRoute } from '../routes.ts';

export type WritingTool = 'research' | 'slides' | 'document';

/** Opens a tool on its form, even while an earlier job of its own is running or unseen. */
export const formRoute = (tool: WritingTool) => `${toolRoute(tool)}?begin=form`;

const now = () => new Date().toISOString();

/** The job that fills a tool's screen, until `startNew` puts it aside and brings back the form. */
export function useCurrentJob<Name extends WritingTool>(tool: Name) {
  const { begin } = useLocalSearchParams<{ begin?: 'form' }>();
  const [since, setSince] = useState(() => (begin === 'form' ? now() : ''));
  const job = useScreenJob(toolRoute(tool), tool);
  return { job: job && job.createdAt < since ? null : job, startNew: () => setSince(now()) };
}
