import { expect, test } from 'vitest';
import { directionOfBlocks, parseMarkdown, plainText, spokenText, titleOf } from './index.ts';

test('speech has no markup, citation marks or link addresses', () => {
  const answer = '**Boil** the water [2]. See [guide](https://example.org/a).';

  expect(spokenText(answer)).toBe('Boil the water. See guide.');
});

test('speech skips a block of code and keeps code inside a sentence', () => {
  expect(spokenText('Call `add`:\n\n```js\nadd(1, 2);\n```\n\nDone.')).toBe('Call add:\nDone.');
});

test('a bare address is spoken as its site', () => {
  expect(spokenText('See https://www.example.org/a/b?c=1.')).toBe('See example.org.');
});

test('steps are spoken with their numbers, and bullets without a sign', () => {
  expect(spokenText('3. Stir\n4. Pour\n\n- Salt')).toBe('3. Stir\n4. Pour\nSalt');
});

test('a table is spoken row by row', () => {
  expect(spokenText('| Tea | Price |\n|---|--:|\n| Green | $8 |')).toBe('Tea, Price\nGreen, $8');
});

test.each([
  [String.raw`$x = \frac{-b \pm \sqrt{b^{2}-4ac}}{2a}$`, 'x = (-b ± √(b²-4ac))/(2a)'],
  [String.raw`$2\frac{1}{2}$`, '2 1/2'],
  [String.raw`$\frac12\frac34$`, '1/2 3/4'],
  [String.raw`$\frac{\frac{1}{2}}{3}$`, '(1/2)/3'],
  [String.raw`$\sqrt[3]{8}x$`, '³√8 x'],
  [String.raw`$\binom{5}{2}$`, 'binom 5 2'],
  [String.raw`\(\int_0^2 3t^2\,dt = 8\)`, '∫₀² 3t² dt = 8'],
  [String.raw`$\sin\theta \le 90^\circ$`, 'sin theta ≤ 90°'],
  [String.raw`$$5\text{ kg} \times 10\%$$`, '5 kg × 10%'],
])('the formula %s is spoken as %s', (formula, spoken) => {
  expect(spokenText(formula)).toBe(spoken);
});

test('plain text keeps code, so that a search finds it', () => {
  expect(plainText('# Sum\n\n```js\nrow[1] + a_b\n```')).toBe('Sum\nrow[1] + a_b');
});

test('the title is the first heading without its markup', () => {
  expect(titleOf('```\n# comment\n```\n\n## The **tides** [1]\n\n# Later')).toBe('The tides');
});

test.each(['Dear Sir,', '#'])('%s has no title', (text) => {
  expect(titleOf(text)).toBeUndefined();
});

test('code has no say in the direction of a paragraph', () => {
  const blocks = parseMarkdown('`npm install left pad and more` ثم');

  expect(directionOfBlocks(blocks)).toBe('rtl');
});

test('emphasis nested thousands deep is read to its end', () => {
  const stars = '*'.repeat(40_000);

  expect(plainText(`${stars}deep${stars}`)).toBe('deep');
});

test('a citation mark takes a no-break space with it, as it does a plain one', () => {
  expect(spokenText('Boil the water\u00A0[2].')).toBe('Boil the water.');
});
