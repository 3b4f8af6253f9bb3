import { expect, test } from 'vitest';
import { withMarks } from './citations.ts';

const tea = { title: 'Tea', url: 'https://example.org/tea' };
const coffee = { title: 'Coffee', url: 'https://example.org/coffee' };

const renumbered = (text, numbered) => withMarks({ text, supports: [] }, numbered, []);

/** Marks a text whose supported passage ends at the `^`. */
function supported(passage, sources = [tea], numbered = []) {
  const supports = [{ end: passage.indexOf('^'), sources }];
  return withMarks({ text: passage.replace('^', ''), supports }, numbered, []);
}

test('a source that was retrieved twice has one number', () => {
  expect(renumbered('Tea [1][3], coffee [2]', [tea, coffee, tea])).toBe('Tea [1], coffee [2]');
});

test('sources are numbered in the order that the text cites them', () => {
  const citations = [];

  const text = withMarks({ text: 'Coffee [2], tea [1]', supports: [] }, [tea, coffee], citations);

  expect(text).toBe('Coffee [1], tea [2]');
  expect(citations).toEqual([
    { index: 1, ...coffee },
    { index: 2, ...tea },
  ]);
});

test('a mark with no source is dropped', () => {
  expect(renumbered('Cocoa [9].', [tea])).toBe('Cocoa.');
});

test('a source with no address does not shift the marks after it', () => {
  expect(renumbered('Tea [1], coffee [2]', [null, coffee])).toBe('Tea, coffee [1]');
});

test('marks written as a list are taken apart', () => {
  expect(renumbered('Both [1, 2].', [tea, coffee])).toBe('Both [1][2].');
});

test('an address that the model put on a mark gives way to the source', () => {
  expect(renumbered('Tea [1](https://invented.example/).', [tea])).toBe('Tea [1].');
});

test.each([
  'Use `row[2]` here',
  'Use ``a ` row[2]`` here',
  '```js\nrow[2]\n```',
  '~~~\nrow[9]\n~~~',
  '```js\nrow[2]',
  String.raw`\(\sqrt[2]{x}\)`,
  'Scores lie in [1, 100]',
  'It was revised [2024]',
])('brackets that are no mark are untouched: %j', (text) => {
  expect(renumbered(text, [tea, coffee])).toBe(text);
});

test.each([
  ['a sentence', 'Tea is old.^ It is hot.', 'Tea is old.[1] It is hot.'],
  ['a Japanese sentence', '緑茶は古い。^紅茶も。', '緑茶は古い。[1]紅茶も。'],
  ['an Arabic sentence', 'الشاي قديم.^ وهو ساخن.', 'الشاي قديم.[1] وهو ساخن.'],
  ['a paragraph', 'Tea is old.\n\n^## Next', 'Tea is old.[1]\n\n## Next'],
  ['code in a sentence', 'Call `brew^()` first', 'Call `brew()` [1] first'],
  ['a formula', String.raw`So \(a =^ b\).`, String.raw`So \(a = b\) [1].`],
  ['a link', 'See [it^](https://example.org).', 'See [it](https://example.org) [1].'],
  ["a table's last cell", '| Tea | 80 |^\n', '| Tea | 80 [1] |\n'],
])('a mark follows %s', (_, passage, marked) => {
  expect(supported(passage)).toBe(marked);
});

test.each(['```\nbrew()^\n```', '```\nbrew()\n```^'])(
  'a block of code gets no mark: %j',
  (code) => {
    expect(supported(code)).toBe('```\nbrew()\n```');
  },
);

test('a sentence that the model and the provider both mark shows each source once', () => {
  expect(supported('Both are hot [1].^', [tea, coffee], [tea])).toBe('Both are hot.[1][2]');
});
