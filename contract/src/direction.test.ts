import { expect, test } from 'vitest';
import { directionOf } from './direction.ts';

test.each([
  'React هي مكتبة لبناء الواجهات.',
  'Visual Studio Code هو محرر',
  'أَحْمَد في المدرسة',
  'راجع https://example.org/a/long/path/to/the/page',
  'שלום עולם',
])('%s reads right to left', (text) => {
  expect(directionOf(text)).toBe('rtl');
});

test.each(['مرحبا means hello.', 'مرحبا はアラビア語の挨拶です。', 'नमस्ते दुनिया', ''])(
  '%s reads left to right',
  (text) => {
    expect(directionOf(text)).toBe('ltr');
  },
);

test('a text with no letters follows its surroundings', () => {
  expect(directionOf('42%', 'rtl')).toBe('rtl');
});

test('a line of Latin names and one Arabic word follows Arabic surroundings', () => {
  expect(directionOf('شرح Amazon Web Services', 'rtl')).toBe('rtl');
});

test('an English sentence keeps its direction in Arabic surroundings', () => {
  expect(directionOf('Keep the change.', 'rtl')).toBe('ltr');
});
