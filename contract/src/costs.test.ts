import { expect, test } from 'vitest';
import { readAloudCost, startedMinutes } from './costs.ts';

test.each([
  [0.05, 1],
  [60.02, 1],
  [61, 2],
  [3300, 55],
])('%d seconds are %d started minutes', (seconds, minutes) => {
  expect(startedMinutes(seconds)).toBe(minutes);
});

test.each([
  [1, 1],
  [1000, 1],
  [1001, 2],
])('reading %d characters aloud costs %d', (characters, credits) => {
  expect(readAloudCost('𠮷'.repeat(characters))).toBe(credits);
});
