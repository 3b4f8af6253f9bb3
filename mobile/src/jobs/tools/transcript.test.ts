import { readyForMore } from './transcript.ts';

test.each([
  ['Buy', 'Buy '],
  ['Buy:\n', 'Buy:\n'],
  ['お茶を', 'お茶を'],
  ['차를', '차를 '],
  ['', ''],
])('words that are dictated after %j follow %j', (typed, expected) => {
  expect(readyForMore(typed)).toBe(expected);
});
