import { outputFile, type JobResult, type LocalJob } from '../../jobs/local-job.ts';
import type { Inputs } from '../../jobs/tools/pictures.ts';

export type MediaTool = keyof Inputs;

/** A job that has made its picture, video or music, which is at `path`. */
export type MadeFile<Name extends MediaTool = MediaTool> = LocalJob<Name> & {
  result: JobResult;
  path: string;
};

export function madeFileOf<Name extends MediaTool>(
  job: LocalJob<Name> | null | undefined,
): MadeFile<Name> | null {
  if (!job?.result?.output) return null;
  return { ...job, result: job.result, path: outputFile(job, job.result.output) };
}
