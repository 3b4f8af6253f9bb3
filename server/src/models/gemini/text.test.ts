import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import {
  eventStream,
  loopbackProvider,
  modelCall,
  textRequest,
} from '../../../../test/support/loopback-provider.ts';
import { geminiText } from './text.ts';

const chunk = (text, finishReason) => ({
  candidates: [{ content: { parts: [{ text }] }, finishReason }],
});
const hello = eventStream(chunk('Hel'), chunk('lo', 'STOP'));
const rateLimit = { status: 429, body: { error: { code: 429 } } };

async function gemini(...replies) {
  const { geminiSettings, requests } = await loopbackProvider(...replies);
  const write = (overrides, call = modelCall()) =>
    geminiText(geminiSettings).write(textRequest(overrides), call);
  return { requests, write };
}

test('text is passed on piece by piece', async () => {
  const { write } = await gemini(hello);
  const pieces = [];

  await write({ onText: (text) => pieces.push(text) });

  expect(pieces).toEqual(['Hel', 'lo']);
});

test('a character split between two packets arrives whole', async () => {
  const bytes = Buffer.from(eventStream(chunk('薬局', 'STOP')).body);
  const middle = bytes.indexOf('薬') + 1;
  const { write } = await gemini(async (response) => {
    response.write(bytes.subarray(0, middle));
    await sleep(20);
    response.end(bytes.subarray(middle));
  });

  expect(await write()).toEqual({ finish: 'stop', text: '薬局' });
});

test("the model's thoughts are left out", async () => {
  const parts = [{ text: 'Hmm', thought: true }, { text: 'Yes' }];
  const { write } = await gemini(
    eventStream({ candidates: [{ content: { parts }, finishReason: 'STOP' }] }),
  );

  expect((await write()).text).toBe('Yes');
});

test('all four safety filters are switched on', async () => {
  const { write, requests } = await gemini(hello);

  await write();

  const thresholds = requests[0].body.safetySettings.map(({ threshold }) => threshold);
  expect(thresholds).toEqual(Array(4).fill('BLOCK_MEDIUM_AND_ABOVE'));
});

test('the key travels in a header, not in the address', async () => {
  const { write, requests } = await gemini(hello);

  await write();

  expect(requests[0]).toMatchObject({
    url: '/v1beta/models/gemini-3.5-flash-lite:streamGenerateContent?alt=sse',
    headers: { 'x-goog-api-key': 'test-key' },
  });
});

test.each([
  'SAFETY',
  'RECITATION',
  'BLOCKLIST',
  'PROHIBITED_CONTENT',
  'SPII',
  'LANGUAGE',
  'ESCALATION',
])('%s is a refusal', async (reason) => {
  const { write } = await gemini(eventStream(chunk('So'), chunk('', reason)));

  expect((await write()).finish).toBe('blocked');
});

test('text that comes with a refusal is not passed on', async () => {
  const { write } = await gemini(eventStream(chunk('Something vile', 'SAFETY')));

  expect((await write()).text).toBe('');
});

test('a blocked prompt is a refusal, even when its event is not closed', async () => {
  const { write } = await gemini({ body: 'data: {"promptFeedback":{"blockReason":"OTHER"}}\n' });

  expect((await write()).finish).toBe('blocked');
});

test('reaching the token cap is a finish of its own', async () => {
  const { write } = await gemini(eventStream(chunk('It is', 'MAX_TOKENS')));

  expect((await write()).finish).toBe('length');
});

test.each([
  ['a stream that ends with no finish reason', eventStream(chunk('It is'))],
  ['a restricted account', eventStream(chunk('', 'PUP_LIMITED_DISABLED'))],
  ['an error event', eventStream(chunk('It is'), { error: { code: 500 } })],
  ['a bare error after STOP', { body: `${hello.body}{"error": {"code": 499}}` }],
  ['a bad key', { status: 400, body: { error: { code: 400 } } }],
])('%s is a failure', async (_, reply) => {
  const { write } = await gemini(reply);

  await expect(write()).rejects.toMatchObject({ code: 'failed' });
});

test('a rate limit is retried', async () => {
  const { write } = await gemini(rateLimit, hello);

  expect((await write()).text).toBe('Hello');
});

test('a second rate limit is not retried', async () => {
  const { write } = await gemini(rateLimit, rateLimit, hello);

  await expect(write()).rejects.toMatchObject({ code: 'busy' });
});

test('a rate limit after some text is not retried', async () => {
  const { write } = await gemini(eventStream(chunk('Hel'), rateLimit.body), hello);

  await expect(write()).rejects.toMatchObject({ code: 'failed' });
});

test('a server error is not retried', async () => {
  const { write } = await gemini({ status: 500, body: {} }, hello);

  await expect(write()).rejects.toMatchObject({ code: 'failed' });
});

test('thinking is reported as output', async () => {
  const usageMetadata = { promptTokenCount: 7, candidatesTokenCount: 2, thoughtsTokenCount: 30 };
  const { write } = await gemini(eventStream({ ...chunk('Hi', 'STOP'), usageMetadata }));
  const call = modelCall();

  await write({}, call);

  expect(call.usage).toEqual([
    { model: 'gemini-3.5-flash-lite', inputTokens: 7, outputTokens: 32 },
  ]);
});

test('aborting closes the connection to the provider', async () => {
  const stop = new AbortController();
  let closed;
  const { write } = await gemini((response) => {
    closed = once(response, 'close');
    response.write(eventStream(chunk('Hel')).body);
  });

  await write({ onText: () => stop.abort() }, modelCall(stop.signal)).catch(() => undefined);

  await expect(closed).resolves.toEqual([]);
});
