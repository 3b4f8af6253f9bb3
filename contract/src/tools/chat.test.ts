import { expect, test } from 'vitest';
import { ChatInput, messagesInContext, photosInContext, SolveInput } from './chat.ts';

const user = (text, uploadId) => ({ role: 'user', text, uploadId });
const assistant = (text) => ({ role: 'assistant', text });

test('the model sees the latest 48,000 characters, in whole turns', () => {
  const recent = [user('b'.repeat(20_000)), assistant('c'.repeat(8_000)), user('d'.repeat(19_999))];

  expect(messagesInContext([user('old'), assistant('a'), ...recent])).toEqual(recent);
});

test('the model sees the latest four photos', () => {
  const messages = ['1', '2', '3', '4', '5'].map((uploadId) => user('look', uploadId));

  expect(photosInContext(messages)).toEqual(['2', '3', '4', '5']);
});

test.each([
  ['has no messages', []],
  ['is only white space', [user(' \n ')]],
  ['is over 20,000 characters', [user('a'.repeat(20_001))]],
  ["ends with the assistant's turn", [user('hello'), assistant('hi')]],
])('a chat that %s is refused', (_, messages) => {
  expect(ChatInput.safeParse({ messages }).success).toBe(false);
});

test('Camera Solve without a photo is refused', () => {
  expect(SolveInput.safeParse({ messages: [user('solve this')] }).success).toBe(false);
});
