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
  const openedOnForm = useLocalSearchParams<{ begin?: 'form' }>().begin === 'form';
  const [since, setSince] = useState(() => (openedOnForm ? now() : ''));
  const job = useScreenJob(toolRoute(tool), tool, since);
  return { job, openedOnForm, startNew: () => setSince(now()) };
}
