import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { gatherProgress, storedWork } from './progress.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function report(...pieces) {
  const work = { stage: null, text: '', parts: [] };
  const told = [];
  pieces.forEach(gatherProgress(work, () => told.push(work.text)).text);
  return told;
}

test('the first text is told at once', () => {
  expect(report('a', 'b', 'c')).toEqual(['a']);
});

test('later text is told in one batch after 50 ms', () => {
  const told = report('a', 'b', 'c');

  vi.advanceTimersByTime(50);

  expect(told).toEqual(['a', 'abc']);
});

test('a stage is not output', () => {
  expect(storedWork({ stage: 'writing', text: '', parts: [] }).output).toBeNull();
});
