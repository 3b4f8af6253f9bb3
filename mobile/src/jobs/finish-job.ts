import { ToolOutputs, type JobTool } from '@multitool/contract';
import { addReceipt } from '../storage/receipts.ts';
import type { Attempt } from './attempt.ts';
import { downloadOutput } from './download-output.ts';
import { HANDLERS } from './handlers.ts';
import { saveResult } from './job-rows.ts';
import { GivingUp, type JobResult, type LocalJob } from './local-job.ts';
import { runOnServer } from './run-on-server.ts';

/**
 * Runs a job to its end, downloads its files and writes History. The receipt that lets the server
 * erase its copy is written in the same transaction, so it cannot go out before the result is safe.
 */
export async function finishJob<Name extends JobTool>(
  job: LocalJob<Name>,
  attempt: Attempt,
): Promise<void> {
  const { storage } = attempt;
  const { updateDraft, save } = HANDLERS[job.tool];
  const result = await resultOf(job, attempt);
  if (result.output !== null) await updateDraft?.(storage.values, job, result.output);
  await storage.write(async (sql) => {
    if (!(await saveResult(sql, job.id, result))) return;
    if (result.output !== null) await save(sql, job, result.output);
    await addReceipt(sql, { jobId: job.id, abandoned: result.status === 'canceled' ? 1 : 0 });
  });
}

async function resultOf<Name extends JobTool>(
  job: LocalJob<Name>,
  attempt: Attempt,
): Promise<JobResult<ToolOutputs[Name]>> {
  try {
    const ended = await runOnServer(job, attempt);
    const output = readOutput(job.tool, ended.output, attempt);
    if (output !== null) await downloadFiles(job, output, attempt);
    const { status, cutOff, costCredits, refundedCredits, errorCode } = ended;
    return {
      status,
      output,
      cutOff,
      costCredits,
      refundedCredits,
      failure: errorCode && { code: errorCode },
    };
  } catch (error) {
    if (!(error instanceof GivingUp)) throw error;
    const { failure } = error;
    const status = failure ? 'failed' : 'canceled';
    return { status, output: null, cutOff: false, costCredits: 0, refundedCredits: 0, failure };
  }
}

/** An output that cannot be read is our fault. It stays on the server, for a mended app to fetch. */
function readOutput<Name extends JobTool>(tool: Name, output: unknown, { reportError }: Attempt) {
  const parsed = ToolOutputs.shape[tool].nullable().safeParse(output);
  if (parsed.success) return parsed.data as ToolOutputs[Name] | null;
  reportError(parsed.error);
  throw parsed.error;
}

async function downloadFiles<Name extends JobTool>(
  job: LocalJob<Name>,
  output: ToolOutputs[Name],
  attempt: Attempt,
) {
  for (const media of HANDLERS[job.tool].mediaOf?.(output) ?? []) {
    attempt.progress.update(job.id, { stage: 'downloading' });
    await downloadOutput(job, media, attempt);
  }
}
