import { expect, test } from 'vitest';
import { scriptedText, toolContext } from '../../../test/support/tool-context.ts';
import { chat, study } from './chat.ts';

const question = { messages: [{ role: 'user', text: 'Why is the sky blue?' }] };
const media = { readPhoto: async (id) => ({ mimeType: 'image/jpeg', bytes: Buffer.from(id) }) };

const chatWith = (reply) => chat(question, toolContext({ models: { text: scriptedText(reply) } }));

async function requestOf(tool, input, overrides) {
  const text = scriptedText('An answer');
  await tool(input, toolContext({ models: { text }, media, ...overrides }));
  return text.requests[0];
}

test('an answer that reaches the length cap succeeds and says so', async () => {
  const result = await chatWith({ finish: 'length', text: 'Because' });

  expect(result).toEqual({ output: 'Because', cutOff: true });
});

test('an answer of only white space is a failure', async () => {
  await expect(chatWith(' \n')).rejects.toMatchObject({ code: 'failed' });
});

test('a blocked answer is a refusal, even after some text', async () => {
  await expect(chatWith({ finish: 'blocked', text: 'Well' })).rejects.toMatchObject({
    code: 'refused',
  });
});

test('study mode asks for numbered steps', async () => {
  const request = await requestOf(study, question);

  expect(request.instructions).toContain('numbered steps');
});

test("the app's language is named for a prompt that shows none", async () => {
  const request = await requestOf(chat, question, { language: 'tr' });

  expect(request.instructions).toContain('use Turkish');
});

test("the model is told today's date", async () => {
  const request = await requestOf(chat, question, { now: () => new Date('2027-03-01T09:30Z') });

  expect(request.instructions).toContain('Today is Mon, 01 Mar 2027 in UTC');
});

test('only the latest four photos go to the model, each with its own message', async () => {
  const messages = ['a', 'b', 'c', 'd', 'e'].map((uploadId) => ({
    role: 'user',
    text: '',
    uploadId,
  }));

  const { turns } = await requestOf(chat, { messages });

  expect(turns.map((turn) => turn.image?.bytes.toString())).toEqual([
    undefined,
    'b',
    'c',
    'd',
    'e',
  ]);
});

test('a photo takes the model that can read it', async () => {
  const request = await requestOf(chat, { messages: [{ role: 'user', text: '', uploadId: 'a' }] });

  expect(request.tier).toBe('capable');
});
