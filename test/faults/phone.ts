import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { send } from '../support/test-user.ts';

const RETRY_MS = 300;
const ATTEMPTS = 200;

/** An answer that sending the request again would not change. */
export class Refusal extends Error {}

/** A subscriber's phone. It asks either server, and asks again until it has an answer. */
export async function subscribedPhone(servers, chance) {
  let authorization = '';

  async function ask(method, path, body, options = {}) {
    const { server = chance.pick(servers), accept = '*/*', signal } = options;
    if (!server.url) throw new Error('The server is down');
    const headers = { authorization, accept };
    const response = await send(server.url, method, path, body, { headers, signal });
    if (response.ok) return response;

    const { code } = (await response.json()).error;
    throw code === 'busy' || code === 'failed' ? new Error(code) : new Refusal(code);
  }

  async function insist(attempt) {
    for (let count = 1; ; count++) {
      try {
        return await attempt();
      } catch (error) {
        if (error instanceof Refusal || count === ATTEMPTS) throw error;
        await sleep(RETRY_MS);
      }
    }
  }

  const json = (...request) => insist(async () => (await ask(...request)).json());
  const download = (path) => insist(async () => (await ask('GET', path)).bytes());

  /** Sends a job once, and reads its events to the end. */
  async function stream(id, request, { onStart, ...options }) {
    const accept = 'text/event-stream';
    const { body } = await ask('PUT', `/v1/jobs/${id}`, request, { ...options, accept });
    const lines = body.pipeThrough(new TextDecoderStream());
    let streamed = '';
    for await (const { data } of lines.pipeThrough(new EventSourceParserStream())) {
      const event = JSON.parse(data);
      if (event.type === 'start') onStart();
      if (event.type === 'text') streamed += event.text;
      if (event.type === 'end') return { job: event.job, streamed };
    }
    throw new Error('The stream closed before its job ended');
  }

  const { token } = await json('POST', '/v1/installs', { installId: randomUUID(), locale: 'en' });
  authorization = `Bearer ${token}`;
  await json('POST', '/dev/billing', { action: 'subscribe', plan: 'monthly' });
  return { insist, json, download, stream };
}
