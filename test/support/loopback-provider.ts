import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { GeminiSettings } from '../../server/src/models/model-settings.ts';

/**
 * A provider on loopback that gives its replies in order and then repeats the last.
 * A reply is `{ status?, headers?, body }`, or a function of the response and the request.
 */
export async function loopbackProvider(...replies) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const bytes = await buffer(incoming);
    const request = {
      method: incoming.method,
      url: incoming.url,
      headers: incoming.headers,
      bytes,
      get body() {
        return JSON.parse(bytes.toString());
      },
    };
    const reply = replies[requests.length] ?? replies.at(-1);
    requests.push(request);
    if (typeof reply === 'function') return reply(response, request);

    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      ...reply.headers,
    });
    response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });

  const url = `http://127.0.0.1:${server.address().port}`;
  const geminiSettings = GeminiSettings.parse({ GEMINI_API_KEY: 'test-key', GEMINI_BASE_URL: url });
  return { url, requests, geminiSettings };
}

/** A reply of server-sent events, one for each value. */
export function eventStream(...events) {
  const data = events.map((event) => (typeof event === 'string' ? event : JSON.stringify(event)));
  return {
    headers: { 'content-type': 'text/event-stream' },
    body: data.map((line) => `data: ${line}\n\n`).join(''),
  };
}

export function textRequest(overrides) {
  const turns = [{ role: 'user', text: 'Hello' }];
  return { tier: 'quick', instructions: 'Be brief.', turns, maxOutputTokens: 100, ...overrides };
}

/** What a model takes beside its request, with the usage that it reports kept in `usage`. */
export function modelCall(signal = new AbortController().signal) {
  const usage = [];
  return { signal, usage, reportUsage: (entry) => usage.push(entry) };
}
