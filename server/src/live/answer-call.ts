import { callEndOf, languageOf, type CallStart } from '@multitool/contract';
import { isPassingFault } from '../db/passing-faults.ts';
import { AppError } from '../errors.ts';
import { countRequest } from '../http/rate-limit.ts';
import { findUser } from '../identity/users.ts';
import { findJob } from '../jobs/job-rows.ts';
import { openLiveJob } from '../jobs/live-minutes.ts';
import type { Services } from '../services.ts';
import { claimCall, type HeldCall } from './call-row.ts';
import { holdCall } from './hold-call.ts';
import { CLOSE_CODE, type PhoneLine } from './phone-line.ts';

const START_WITHIN_MS = 5000;

/** Sees one socket through, from its first message. Never throws. */
export async function answerCall(
  services: Services,
  phone: PhoneLine,
  leaving: AbortSignal,
): Promise<void> {
  try {
    const start = await readStart(phone);
    const call = await joinCall(services, start);
    if (call.job.finishedAt) phone.end(callEndOf(call.job));
    else await holdCall(services, call, { setup: start.setup, phone, leaving });
  } catch (error) {
    phone.refuse(error instanceof AppError ? error : reportFault(services, error));
  }
}

async function readStart(phone: PhoneLine): Promise<CallStart> {
  const deadline = setTimeout(() => phone.close(CLOSE_CODE.refused), START_WITHIN_MS);
  const first = await phone.messages.next();
  clearTimeout(deadline);
  if (!first.done && first.value.type === 'start') return first.value;
  throw new AppError('invalid_input', 'The first message must be "start"');
}

/** Opens the call and pays for its first minute, unless an earlier socket has. */
async function joinCall(services: Services, start: CallStart): Promise<HeldCall> {
  const user = await findUser(services.db, start.token);
  if (!user) throw new AppError('unauthorized', 'The token is unknown');
  // Each socket opens a connection to the model, so rejoining is limited as starting is.
  await countRequest(services, 'jobs', user.id);

  const key = { id: start.id, userId: user.id, tool: start.setup.tool };
  const language = languageOf(start.locale ?? user.locale) ?? 'en';
  await openLiveJob(services, { ...key, language }).catch(async (refusal: unknown) => {
    if (!(await findJob(services.db, key))) throw refusal;
  });
  return claimCall(services, key);
}

function reportFault({ log, monitoring }: Services, error: unknown): AppError {
  log.error({ err: error }, 'call failed');
  if (isPassingFault(error)) return new AppError('busy', 'Try again shortly');
  monitoring.captureError(error);
  return new AppError('failed', 'The call failed');
}
