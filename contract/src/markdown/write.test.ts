import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMarkdown, writeMarkdown } from './index.ts';

test.each([
  '# Tides\n\nThe **Moon** pulls, *and* the ~~Sun~~ [helps](https://example.org/).',
  '3. Stir\n\n   - gently\n4. Pour',
  '- [x] Tea\n- [ ] Milk',
  '> One\n> \n> Two',
  '````md\n```js\nrow[1]\n```\n````',
  '| Tea | Price |\n| --- | --: |\n| a\\|b<br>c | \\$8 |',
  'Solve $2x+1=9$ for snake_case.\n\n$$x = 4$$',
])('%j is written as it was read', (markdown) => {
  expect(writeMarkdown(parseMarkdown(markdown))).toBe(markdown);
});

test('any text is read back as the same text, and never as markup', () => {
  const signs = fc.constantFrom(...'ab1薬 *_`~$\\[]()<>!#&;|.+-=');
  const texts = fc
    .string({ unit: signs })
    .map((text) => text.trim())
    .filter(Boolean);

  fc.assert(
    fc.property(texts, (text) => {
      const blocks = [{ type: 'paragraph', children: [{ type: 'text', text }] }];
      expect(parseMarkdown(writeMarkdown(blocks))).toEqual(blocks);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
