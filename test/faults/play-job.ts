import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { CallOutput, ToolOutputs } from '@multitool/contract';
import { jobInputs } from '../support/job-inputs.ts';
import { jpeg, silence } from '../support/sample-files.ts';
import { FAULTS } from './faults.ts';
import { Refusal } from './phone.ts';

const PHOTO = await jpeg();
const UPLOADS = { solve: PHOTO, edit: PHOTO, animate: PHOTO, transcribe: await silence(2) };
const CALLS = {
  voice: { tool: 'voice' },
  interpret: { tool: 'interpret', languages: ['tr', 'ja'] },
};
// Long enough to be read aloud in several parts.
const WORDS = 'The moon pulls the sea toward it, and the earth turns under the bulge. '.repeat(6);

/** Takes one planned job from its upload to its download, and notes what the phone saw. */
export async function playJob(run, phone, plan) {
  const id = randomUUID();
  const sendOnce = await prepare(phone, id, plan);
  const ending = await payingIfShort(phone, () => follow(run, phone, { ...plan, id, sendOnce }));
  if (!ending) return run.journal.note('turned away', { jobId: id });

  const { output, ...job } = ending.job;
  const paths = JSON.stringify(output).match(/\/media\/[^"]+/g) ?? [];
  const flaw = await flawInOutput(phone, ending, paths);
  run.journal.note('seen', { ...job, hasOutput: output !== null, paths, flaw });
  if (job.status === 'canceled') run.journal.struck(FAULTS.cancel);
  if (plan.confirms) await phone.json('POST', `/v1/jobs/${id}/received`);
}

/** Uploads what a job needs, and gives the function that sends it. */
async function prepare(phone, id, { tool, isRefused, callMinutes: minutes }) {
  if (tool in CALLS) return (options) => phone.call(id, CALLS[tool], { ...options, minutes });

  const upload = UPLOADS[tool] && (await phone.json('POST', '/v1/uploads', UPLOADS[tool]));
  const text = `This is job ${id} ${WORDS} ${isRefused ? '#refuse' : ''}`;
  const input = jobInputs({ text, photoId: upload?.id, recordingId: upload?.id })[tool];
  return (options) => phone.stream(id, { tool, input }, options);
}

/** Gives nothing if the wallet has had its day's share of refunds. */
async function payingIfShort(phone, attempt) {
  try {
    return await attempt();
  } catch (error) {
    if (error.message === 'daily_limit') return undefined;
    if (error.message !== 'not_enough_credits') throw error;
    await phone.json('POST', '/dev/billing', { action: 'buy-pack', credits: 100 });
    return payingIfShort(phone, attempt);
  }
}

async function follow({ servers, journal }, phone, plan) {
  const { id, sendOnce, hangUpAfterMs, cancelAfterMs } = plan;
  let canceled;
  function onStart() {
    if (cancelAfterMs === undefined) return;
    canceled ??= sleep(cancelAfterMs)
      .then(() => phone.json('POST', `/v1/jobs/${id}/cancel`))
      .catch((error) => journal.note('gave up', { jobId: id, reason: error.message }));
  }
  const send = (options) => sendOnce({ onStart, ...options });

  if (hangUpAfterMs) {
    const signal = AbortSignal.timeout(hangUpAfterMs);
    await send({ signal }).catch(() => signal.aborted && journal.struck(FAULTS.hangUp));
  } else if (plan.sendsTwice) {
    const copies = await Promise.allSettled(servers.map((server) => send({ server })));
    if (copies.every(({ value }) => value)) journal.struck(FAULTS.twice);
  }
  const ending = await phone.insist(send);
  await canceled;
  return ending;
}

async function flawInOutput(phone, { job, streamed }, paths) {
  if (job.status === 'succeeded') {
    const Output = job.tool in CALLS ? CallOutput : ToolOutputs.shape[job.tool];
    if (!Output.safeParse(job.output).success) return 'it has the wrong shape';
    if (job.tool === 'chat' && streamed !== job.output) return 'other text was streamed';
  }
  try {
    await Promise.all(paths.map(phone.download));
    return undefined;
  } catch (error) {
    return error instanceof Refusal ? 'its file is gone' : 'its file does not arrive whole';
  }
}
