import { ReadAloudOutput, type MediaPath, type Stage } from '@multitool/contract';
import type { Progress } from '../tools/tool.ts';
import type { JobRow } from './job-rows.ts';

const BATCH_MS = 50;

/** All that a job has to show so far. */
export interface WorkSoFar {
  stage: Stage | null;
  text: string;
  parts: MediaPath[];
}

/** Gathers what a tool reports. The first text is told at once, and later text in batches. */
export function gatherProgress(work: WorkSoFar, onChange: () => void): Progress {
  let isBatching = false;

  function tellText() {
    const told = work.text.length;
    isBatching = true;
    onChange();
    setTimeout(() => {
      isBatching = false;
      if (work.text.length > told) tellText();
    }, BATCH_MS);
  }

  return {
    stage(stage) {
      work.stage = stage;
      onChange();
    },
    text(addition) {
      work.text += addition;
      if (!isBatching) tellText();
    },
    part(path) {
      work.parts.push(path);
      onChange();
    },
  };
}

/** The work as a job's row holds it. */
export function storedWork({ stage, text, parts }: WorkSoFar): Pick<JobRow, 'stage' | 'output'> {
  if (parts.length > 0) return { stage, output: { parts: [...parts] } };
  return { stage, output: text.trim() === '' ? null : text };
}

export function workInRow({ id, tool, stage, output }: JobRow): WorkSoFar {
  const isText = typeof output === 'string' && !output.startsWith(`/media/${id}/`);
  const parts = tool === 'tts' && output ? ReadAloudOutput.parse(output).parts : [];
  return { stage, text: isText ? output : '', parts };
}
