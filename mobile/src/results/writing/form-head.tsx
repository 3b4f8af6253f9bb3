import { useState, type ReactNode } from 'react';
import type { JobResult } from '../../jobs/local-job.ts';
import { JobOutcome } from '../job-outcome.tsx';
import { ToolIntro } from '../tool-intro.tsx';
import type { WritingTool } from './use-current-job.ts';

const SHORT_TEXT = 200;

interface FormHeadProps {
  tool: WritingTool;
  text: string;
  failed: JobResult | null;
  /** Ways out of the failure. */
  children?: ReactNode;
}

/** How the last job fell short, or else what the tool does. */
export function FormHead({ tool, text, failed, children }: FormHeadProps) {
  // Long notes need the room. It is settled once, so that the field never moves under a thumb.
  const [hasRoom] = useState(text.length < SHORT_TEXT);
  if (failed) return <JobOutcome result={failed}>{children}</JobOutcome>;
  return hasRoom && <ToolIntro tool={tool} />;
}
