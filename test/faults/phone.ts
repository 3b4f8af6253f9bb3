import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { send } from '../support/test-user.ts';
import { talk } from './call.ts';

const RETRY_MS = 300;
const ATTEMPTS = 200;

/** An answer that sending the request again would not change. */
export class Refusal extends Error {}

const errorOf = ({ code }) =>
  code === 'busy' || code === 'failed' ? new Error(code) : new Refusal(code);

/** A subscriber's phone. It asks either server, and asks again until it has an answer. */
export async function subscribedPhone(servers, chance) {
  let token = '';

  function urlOf(server = chance.pick(servers)) {
    if (!server.url) throw new Error('The server is down');
    return server.url;
  }

  async function ask(method, path, body, { server, accept = '*/*', signal } = {}) {
    const headers = { authorization: `Bearer ${token}`, accept };
    const response = await send(urlOf(server), method, path, body, { headers, signal });
    if (response.ok) return response;
    throw errorOf((await response.json()).error);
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

  /** Starts or rejoins a call once, and holds it to the end. */
  async function call(id, setup, { server, ...options }) {
    const { error } = await talk(urlOf(server), { token, id, setup }, options);
    if (error) throw errorOf(error);
    return { job: await json('GET', `/v1/jobs/${id}`) };
  }

  token = (await json('POST', '/v1/installs', { installId: randomUUID(), locale: 'en' })).token;
  await json('POST', '/dev/billing', { action: 'subscribe', plan: 'monthly' });
  return { insist, json, download, stream, call };
}
