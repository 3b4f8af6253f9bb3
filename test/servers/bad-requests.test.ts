import { randomUUID } from 'node:crypto';
import { MEGABYTE } from '@multitool/contract';
import { expect, test } from 'vitest';
import { revenueCatWebhook } from '../../server/src/billing/revenuecat/webhook.ts';
import { sendReport } from '../support/reports.ts';
import { serverForFile } from '../support/test-server.ts';

// The routes come from Fastify, so a new one is covered without a word here.
const server = serverForFile({ webhook: { ...revenueCatWebhook(''), isGenuine: () => true } });

const takesBody = ({ method }) => method !== 'GET';
const takesId = ({ url }) => url.includes(':');
const refusal = (...codes) => ({
  error: { code: expect.toBeOneOf(codes), message: expect.stringMatching(/^.{5,200}$/) },
});

/** Asks a route as a fresh user. The id in its path is by default that of a report of theirs. */
async function ask({ method, url }, { id, query = '', body, headers }) {
  const user = await server.newUser();
  const path = url.replace(/:\w+/g, id ?? (await sendReport(user)).id) + query;
  return user.request(method, path, body, { 'content-type': 'application/json', ...headers });
}

async function answersOf(routes, request) {
  expect(routes).not.toEqual([]);
  const answers = [];
  for (const route of routes) {
    answers.push({ route: `${route.method} ${route.url}`, ...(await ask(route, request)) });
  }
  return answers;
}

test.each([
  ['broken JSON', '{"tool":'],
  ['bytes that are no text', Buffer.from([0xc3, 0x28, 0x00, 0xff])],
  ['a key that names a prototype', '{"__proto__":{"tool":"chat"}}'],
  ['lists nested 400,000 deep', '['.repeat(400_000) + ']'.repeat(400_000)],
  ['objects nested 100,000 deep', '{"a":'.repeat(100_000) + '1' + '}'.repeat(100_000)],
])('every route that takes a body refuses %s', async (_, body) => {
  for (const answer of await answersOf(server.routes.filter(takesBody), { body })) {
    expect.soft(answer.body, answer.route).toEqual(refusal('invalid_input', 'unsupported_media'));
  }
});

test('every route that takes a body refuses 300,000 values', async () => {
  const body = JSON.stringify(Array(300_000).fill({}));

  for (const answer of await answersOf(server.routes.filter(takesBody), { body })) {
    expect.soft(answer.body, answer.route).toEqual(refusal('too_large', 'unsupported_media'));
  }
});

test('every route that takes a body refuses 26 MB', async () => {
  const body = Buffer.alloc(26 * MEGABYTE, ' ');

  for (const answer of await answersOf(server.routes.filter(takesBody), { body })) {
    expect.soft(answer.body, answer.route).toEqual(refusal('too_large'));
  }
});

test.each([
  ['no UUID', '1'],
  ['very long', '1'.repeat(5000)],
  ['a broken escape', '%E0%A4%A'],
  ['a UUID with a null character after it', `${randomUUID()}%00`],
])('every route that takes an id refuses one that is %s', async (_, id) => {
  for (const answer of await answersOf(server.routes.filter(takesId), { id })) {
    expect.soft(answer.body, answer.route).toEqual(refusal('invalid_input'));
  }
});

test('every route refuses 20 kB of headers', async () => {
  const headers = { authorization: `Bearer ${'a'.repeat(20_000)}` };

  for (const answer of await answersOf(server.routes, { headers })) {
    expect.soft(answer.status, answer.route).toBe(431);
  }
});

test.each([
  ['a mangled query', { query: '?cursor=%00&cursor=1&cursor[a][b]=%E0%A4&__proto__=1' }],
  ['a cursor past the largest number', { query: `?cursor=${'9'.repeat(19)}` }],
  ['a mangled token', { headers: { authorization: "Bearer ÿ';--" } }],
  ['a mangled content type', { headers: { 'content-type': ';;=' } }],
  ['a mangled address', { headers: { 'x-forwarded-for': ',,::%, ÿ' } }],
  ['no body', {}],
])('no route fails on %s', async (_, request) => {
  for (const answer of await answersOf(server.routes, request)) {
    expect.soft(answer.status, answer.route).toBeLessThan(500);
  }
});

test.each(['null', '7', '"text"', '[]', '{}'])('no route fails on a body of %s', async (body) => {
  for (const answer of await answersOf(server.routes.filter(takesBody), { body })) {
    expect.soft(answer.status, answer.route).toBeLessThan(500);
  }
});
