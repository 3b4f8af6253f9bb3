import { languageOf, type JobRequest } from '@multitool/contract';
import type { User } from '../identity/users.ts';
import type { Services } from '../services.ts';
import { TOOLS } from '../tools/tool-table.ts';
import type { JobRow } from './job-rows.ts';
import { openJobFrom } from './open-job.ts';
import { quote } from './quote.ts';
import type { Runner } from './runner.ts';

/** Charges for a job and sets it going, detached from the request that asked for it. */
export async function startJob(
  services: Services,
  runner: Runner,
  { id, user, request }: { id: string; user: User; request: JobRequest },
): Promise<JobRow> {
  const { mode, timeoutMs } = TOOLS[request.tool];
  const priced = {
    id,
    userId: user.id,
    tool: request.tool,
    language: languageOf(request.locale ?? user.locale) ?? 'en',
    costCredits: await quote(services, user.id, request),
    deadlineAt: new Date(services.now().getTime() + timeoutMs),
  };
  const job = await openJobFrom(
    services,
    mode === 'inline'
      ? { ...priced, status: 'running' }
      : { ...priced, status: 'queued', input: request.input },
    user.wallet,
  );
  if (mode === 'inline') runner.start(job, request);
  return job;
}
