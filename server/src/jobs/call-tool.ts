import type { JobTool, ToolInputs } from '@multitool/contract';
import { AppError } from '../errors.ts';
import { jobMedia } from '../media/job-media.ts';
import type { Services } from '../services.ts';
import { TOOLS } from '../tools/tool-table.ts';
import type { ToolContext } from '../tools/tool.ts';
import type { JobRow } from './job-rows.ts';
import type { Outcome } from './mark-ended.ts';
import { operationOf } from './operations.ts';

/** Runs a job's tool, and turns whatever it returns or throws into an outcome. */
export async function callTool<Name extends JobTool>(
  services: Services,
  job: JobRow,
  request: { tool: Name; input: ToolInputs[Name] },
  run: Pick<ToolContext, 'signal' | 'progress' | 'reportUsage'>,
): Promise<Outcome> {
  const { log, models, monitoring } = services;
  const context: ToolContext = {
    ...run,
    models,
    media: jobMedia(services, job, run.signal),
    language: job.language,
    now: services.now,
    operation: operationOf(services, job.id),
  };

  try {
    const { output, cutOff } = await monitoring.traceJob(job, () =>
      TOOLS[request.tool].run(request.input, context),
    );
    return { status: 'succeeded', output, cutOff };
  } catch (error) {
    const errorCode = error instanceof AppError ? error.code : 'failed';
    if (errorCode === 'failed' && !run.signal.aborted) {
      log.error({ jobId: job.id, err: error }, 'tool failed');
      monitoring.captureError(error, { jobId: job.id });
    }
    return { status: 'failed', errorCode };
  }
}
