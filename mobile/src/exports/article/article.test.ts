import { articleMarkdown, paperFor } from './article.ts';

const source = (index, title) => ({ index, title, url: `https://example.org/${index}` });
const report = (text, ...citations) => ({
  title: 'Tea',
  text,
  sources: { heading: 'Sources', citations },
});

test('a report ends with its sources', () => {
  expect(articleMarkdown(report('Tea.', source(1, 'On tea')))).toBe(
    'Tea.\n\n## Sources\n\n1. [On tea](https://example.org/1) · example.org\n',
  );
});

test('only a mark that has a source is a link', () => {
  expect(articleMarkdown(report('Tea [1], cocoa [9].', source(1, 'On tea')))).toContain(
    'Tea [[1]](https://example.org/1), cocoa \\[9].',
  );
});

test('an address that the text only names is not listed as a source', () => {
  const file = articleMarkdown(report('See https://invented.example/ [1].', source(1, 'On tea')));

  expect(file.split('## Sources')[1]).not.toContain('invented');
});

test("a source's title is literal text", () => {
  expect(articleMarkdown(report('Tea.', source(1, '<b> *a*](x)')))).toContain(
    String.raw`[\<b> \*a\*\](x)](`,
  );
});

test('the file holds no live HTML, unsafe link or image', () => {
  const text = '<script>a</script> [b](javascript:c) ![d](https://example.org/e.png)';

  expect(articleMarkdown({ title: '', text })).toBe(
    '\\<script>a\\</script> b [d](https://example.org/e.png)\n',
  );
});

test.each([
  ['US', 612],
  ['DE', 595],
  [null, 595],
])('paper in the region %s is %d points wide', (region, width) => {
  expect(paperFor(region).width).toBe(width);
});
