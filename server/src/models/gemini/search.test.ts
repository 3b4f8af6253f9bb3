import { expect, test } from 'vitest';
import { loopbackProvider, modelCall } from '../../../../test/support/loopback-provider.ts';
import { geminiSearch } from './search.ts';

const REQUEST = { instructions: 'Find out', prompt: 'Tea', maxSearches: 3, maxOutputTokens: 100 };
const TEA = { web: { title: 'Tea', uri: 'https://example.org/tea' } };

function grounded(groundingMetadata, parts = [{ text: 'Tea is old.' }]) {
  const candidates = [{ content: { parts }, finishReason: 'STOP', groundingMetadata }];
  return { body: { candidates, usageMetadata: { promptTokenCount: 7, candidatesTokenCount: 5 } } };
}

async function answer(reply, request) {
  const provider = await loopbackProvider(reply);
  const call = modelCall();
  const result = await geminiSearch(provider.geminiSettings).answer(
    { ...REQUEST, ...request },
    call,
  );
  return { ...result, sent: provider.requests[0].body, usage: call.usage };
}

/** The text up to the end of a segment that the provider names. */
async function textThrough(segment, parts) {
  const groundingSupports = [{ segment, groundingChunkIndices: [0] }];
  const reply = await answer(grounded({ groundingChunks: [TEA], groundingSupports }, parts));
  return reply.text.slice(0, reply.supports[0].end);
}

test('a search is given the tool and told its limit', async () => {
  const { sent } = await answer(grounded());

  expect(sent.tools).toEqual([{ googleSearch: {} }]);
  expect(sent.systemInstruction.parts[0].text).toContain('limit of search queries is 3');
});

test('with no searches left, the model has no tool', async () => {
  const { sent } = await answer(grounded(), { maxSearches: 0 });

  expect(sent.tools).toBeUndefined();
});

test.each(['緑茶は健康に良い。', 'الشاي مشروب قديم.', 'चाय पुरानी है।', 'Tea 🍵 at 80°C.'])(
  'offsets count UTF-8 bytes: %s',
  async (sentence) => {
    const segment = { endIndex: Buffer.byteLength(sentence) };

    expect(await textThrough(segment, [{ text: sentence.repeat(4) }])).toBe(sentence);
  },
);

test('an offset counts from its own part, and thoughts are left out', async () => {
  const parts = [{ text: 'Hmm', thought: true }, { text: '緑茶。' }, { text: '紅茶。麦茶。' }];

  expect(await textThrough({ partIndex: 2, endIndex: 9 }, parts)).toBe('緑茶。紅茶。');
});

test('an offset inside a character does not split it', async () => {
  expect(await textThrough({ endIndex: 5 }, [{ text: 'Tea🍵' }])).toBe('Tea');
});

test.each([{}, { web: { title: 'Tea' } }, { web: { uri: 'javascript:alert(1)' } }])(
  'a chunk with no web address supports nothing: %j',
  async (chunk) => {
    const groundingSupports = [{ segment: { endIndex: 3 }, groundingChunkIndices: [0] }];

    const reply = await answer(grounded({ groundingChunks: [chunk], groundingSupports }));

    expect(reply).toMatchObject({ sources: [null], supports: [] });
  },
);

test('a source with no title is named by its site', async () => {
  const { sources } = await answer(grounded({ groundingChunks: [{ web: { uri: TEA.web.uri } }] }));

  expect(sources).toEqual([{ title: 'example.org', url: TEA.web.uri }]);
});

test('the usage counts the searches that ran', async () => {
  const { usage } = await answer(grounded({ webSearchQueries: ['tea', 'tea history'] }));

  expect(usage).toEqual([{ model: 'gemini-helium', inputTokens: 7, outputTokens: 5, searches: 2 }]);
});

test('a blocked prompt is a refusal', async () => {
  const reply = await answer({ body: { promptFeedback: { blockReason: 'SAFETY' } } });

  expect(reply.finish).toBe('blocked');
});

test('a reply that gives no reason for ending is a failure', async () => {
  await expect(answer({ body: { candidates: [{}] } })).rejects.toMatchObject({ code: 'failed' });
});
