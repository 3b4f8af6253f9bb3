import { expect, test } from 'vitest';
import {
  eventStream,
  loopbackProvider,
  modelCall,
  textRequest,
} from '../../../../test/support/loopback-provider.ts';
import { compatibleText, withCompatibleText } from './text.ts';

const delta = (fields, finish_reason = null) => ({ choices: [{ delta: fields, finish_reason }] });
const hello = eventStream(delta({ content: 'Hel' }), delta({ content: 'lo' }, 'stop'), '[DONE]');

async function write(reply, overrides, settings) {
  const provider = await loopbackProvider(reply);
  const model = compatibleText({
    TEXT_BASE_URL: `${provider.url}/v1`,
    TEXT_MODEL: 'small',
    ...settings,
  });
  const answer = await model.write(textRequest(overrides), modelCall());
  return { answer, sent: provider.requests[0] };
}

test('deltas are joined into the answer', async () => {
  const { answer } = await write(hello);

  expect(answer).toEqual({ finish: 'stop', text: 'Hello' });
});

test('content that comes in parts is read without the thinking', async () => {
  const thinking = { type: 'thinking', thinking: [{ type: 'text', text: 'A greeting.' }] };
  const content = [thinking, { type: 'text', text: 'Hello' }];

  const { answer } = await write(eventStream(delta({ content }, 'stop')));

  expect(answer.text).toBe('Hello');
});

test.each([
  ['eos', 'stop'],
  ['eos_token', 'stop'],
  ['length', 'length'],
  ['model_length', 'length'],
])('the finish reason %s means %s', async (reason, finish) => {
  const { answer } = await write(eventStream(delta({ content: 'Hello' }, reason)));

  expect(answer.finish).toBe(finish);
});

test.each([
  ['a refusal field that finishes normally', [delta({ refusal: 'No.' }), delta({}, 'stop')]],
  ['a content filter', [delta({ content: 'So' }), delta({}, 'content_filter')]],
])('%s is a refusal', async (_, events) => {
  const { answer } = await write(eventStream(...events, '[DONE]'));

  expect(answer.finish).toBe('blocked');
});

test.each([
  ['an error inside a 200', [delta({ content: 'So' }, 'length'), { error: { code: 'oops' } }]],
  ['a stream with no finish reason', [delta({ content: 'So' })]],
  ['an unknown finish reason', [delta({ content: 'So' }, 'abort')]],
])('%s is a failure', async (_, events) => {
  await expect(write(eventStream(...events))).rejects.toMatchObject({ code: 'failed' });
});

test('the key is sent as a bearer token', async () => {
  const { sent } = await write(hello, {}, { TEXT_API_KEY: 'secret' });

  expect(sent.headers.authorization).toBe('Bearer secret');
});

test('a photo is sent inline', async () => {
  const image = { mimeType: 'image/jpeg', bytes: Buffer.from('abc') };

  const { sent } = await write(hello, { turns: [{ role: 'user', text: '', image }] });

  expect(sent.body.messages[1].content).toEqual([
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,YWJj' } },
  ]);
});

test('a JSON request carries its schema', async () => {
  const json = { name: 'deck', schema: { type: 'object' } };

  const { sent } = await write(hello, { json });

  expect(sent.body.response_format).toEqual({ type: 'json_schema', json_schema: json });
});

test('a second provider is named for the consent sheet', () => {
  const settings = { TEXT_BASE_URL: 'https://llm.example/v1', TEXT_MODEL: 'small' };

  const { providers } = withCompatibleText({ providers: ['Google Gemini'] }, settings);

  expect(providers).toEqual(['Google Gemini', 'llm.example']);
});
