import { describe, expect, test } from 'vitest';
import { speechParts } from './speech-parts.ts';

const SENTENCES = {
  English: 'The tide turns at 3.45 every day. ',
  Japanese: 'この薬は食後に飲みます。',
  Arabic: 'متى يبدأ الدرس؟ ',
  Hindi: 'पानी उबालकर पीना चाहिए। ',
  Korean: '약국에서 감기약을 샀다. ',
};

test.each(Object.entries(SENTENCES))('%s is split between sentences', (_, sentence) => {
  const parts = speechParts(sentence.repeat(100));

  expect(parts.length).toBeGreaterThan(3);
  for (const part of parts) expect(part.replaceAll(sentence.trim(), '').trim()).toBe('');
});

test('the first part is short, so that sound starts soon', () => {
  const [first] = speechParts(SENTENCES.English.repeat(300));

  expect(first.length).toBeLessThanOrEqual(160);
});

test('the first part is the same however long the text is', () => {
  const [short, long] = [15, 300].map((times) => speechParts(SENTENCES.English.repeat(times)));

  expect(long[0]).toBe(short[0]);
});

test('a sentence too long for one part is split at a clause', () => {
  expect(speechParts('one thing after another, '.repeat(20))[0]).toMatch(/another,$/);
});

test('a text with no punctuation is split between words', () => {
  expect(speechParts('seventeen '.repeat(40) + 'end')[0]).toMatch(/seventeen$/);
});

describe.each(['a', '𠮷', 'word ', 'A line\n', '你好，'])('in a long run of %j', (run) => {
  const text = run.repeat(3000);
  const parts = speechParts(text);

  test('nothing is lost', () => {
    expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });

  test('no character is cut in two', () => {
    expect(parts.filter((part) => !part.isWellFormed())).toEqual([]);
  });

  test('no part is too long', () => {
    expect(parts.filter((part) => Buffer.byteLength(part) > 1200)).toEqual([]);
  });
});

test('a part with nothing to pronounce is left out', () => {
  expect(speechParts(`Hello.\n${'-'.repeat(300)}`)).toEqual(['Hello.']);
});
