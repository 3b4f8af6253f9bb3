import { randomUUID } from 'node:crypto';
import { totalCredits } from '@multitool/contract';
import { EventSourceParserStream } from 'eventsource-parser/stream';

/** Sends a plain object as JSON and any other body as it is. JSON comes back parsed, else as bytes. */
export async function request(url, method, path, body, headers) {
  const response = await send(url, method, path, body, { headers });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export function send(url, method, path, body, { headers, signal }) {
  const isJson = body?.constructor === Object;
  return fetch(url + path, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
    duplex: 'half',
    signal,
  });
}

/** A fresh install on the server at `url`. */
export async function registerUser(url, install) {
  const body = { installId: randomUUID(), locale: 'en-US', ...install };
  return testUser(url, (await request(url, 'POST', '/v1/installs', body)).body);
}

/** What a phone can do through the HTTP API. Only `request` and `putJob` return a refusal. */
function testUser(url, registration) {
  const authorization = `Bearer ${registration.token}`;
  const ask = (method, path, body, headers) =>
    request(url, method, path, body, { authorization, ...headers });

  async function succeed(method, path, body) {
    const response = await ask(method, path, body);
    if (response.status >= 300) throw new Error(`${path}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  async function openStream(id, method, path, body) {
    const connection = new AbortController();
    const headers = { authorization, accept: 'text/event-stream' };
    const response = await send(url, method, path, body, { headers, signal: connection.signal });
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    return { id, disconnect: () => connection.abort(), ...eventReader(response) };
  }

  const streamJob = (tool, input, id = randomUUID()) =>
    openStream(id, 'PUT', `/v1/jobs/${id}`, { tool, input });
  const account = () => succeed('GET', '/v1/account');

  return {
    id: registration.anonUserId,
    token: registration.token,
    /** The same user, talking to another instance. */
    on: (server) => testUser(server.url, registration),
    request: ask,
    account,
    entitlement: async () => (await account()).entitlement,
    balance: async () => (await account()).balance,
    credits: async () => totalCredits((await account()).balance),
    ledger: async () => (await succeed('GET', '/v1/ledger')).entries,
    billing: (action, details) => succeed('POST', '/dev/billing', { action, ...details }),
    upload: (bytes) => succeed('POST', '/v1/uploads', bytes),
    putJob: (tool, input, id = randomUUID()) => ask('PUT', `/v1/jobs/${id}`, { tool, input }),
    streamJob,
    /** Starts a job, and returns it once it has ended. */
    runJob: async (...job) => (await streamJob(...job)).ended(),
    watchJob: (id) => openStream(id, 'GET', `/v1/jobs/${id}/events`),
    job: (id) => succeed('GET', `/v1/jobs/${id}`),
    cancel: (id) => succeed('POST', `/v1/jobs/${id}/cancel`),
    received: (id) => succeed('POST', `/v1/jobs/${id}/received`),
  };
}

function eventReader(response) {
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();
  const events = [];

  /** Reads up to the next event of a type, and returns it. */
  async function next(type) {
    const { value } = await reader.read();
    if (!value) throw new Error(`The stream closed before a "${type}" event`);
    events.push(JSON.parse(value.data));
    return events.at(-1).type === type ? events.at(-1) : next(type);
  }

  return {
    events,
    next,
    ended: async () => (await next('end')).job,
    text: () => events.map((event) => event.text ?? '').join(''),
  };
}
