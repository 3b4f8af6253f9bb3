import type { JobTool, ToolInputs } from '@multitool/contract';
import { retryPassingFaults } from '../db/passing-faults.ts';
import { AppError } from '../errors.ts';
import { jobMedia } from '../media/job-media.ts';
import type { Services } from '../services.ts';
import { TOOLS } from '../tools/tool-table.ts';
import type { ToolContext } from '../tools/tool.ts';
import type { Outcome } from './end-job.ts';
import { updateUnfinished, type JobRow } from './job-rows.ts';

/** Runs a job's tool, and turns whatever it returns or throws into an outcome. */
export async function callTool<Name extends JobTool>(
  services: Services,
  job: JobRow,
  request: { tool: Name; input: ToolInputs[Name] },
  run: Pick<ToolContext, 'signal' | 'progress' | 'reportUsage'>,
): Promise<Outcome> {
  const { db, log, models, monitoring } = services;
  const context: ToolContext = {
    ...run,
    models,
    media: jobMedia(services, job),
    language: job.language,
    operation: {
      id: job.operationId ?? undefined,
      async remember(operationId) {
        await retryPassingFaults(() => updateUnfinished(db, job.id).set({ operationId }).execute());
      },
    },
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
