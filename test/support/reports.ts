import { randomUUID } from 'node:crypto';

/** Sends a report, and returns the answer with the ways to repeat it and to send its file. */
export async function sendReport(user, fields, id = randomUUID()) {
  const report = { jobId: randomUUID(), reason: 'offensive', ...fields };
  const send = () => user.request('PUT', `/v1/reports/${id}`, report);
  const attach = (bytes) => user.request('PUT', `/v1/reports/${id}/media`, bytes);
  return { ...(await send()), id, user, sendAgain: send, attach };
}
