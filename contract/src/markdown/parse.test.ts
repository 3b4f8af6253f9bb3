import { expect, test } from 'vitest';
import { parseMarkdown, siteOf } from './index.ts';

const text = (words) => ({ type: 'text', text: words });
const inlinesOf = (markdown, citations?) => parseMarkdown(markdown, citations)[0].children;
const source = (index, title) => ({ index, title, url: `https://${title}.example/` });
const mark = (citation) => ({ type: 'citation', citation });

test.each([
  ['この薬は**「食後」**に飲みます。', '「食後」'],
  ['**부가세(10%)**를 더하세요.', '부가세(10%)'],
])('%s has %s in bold', (markdown, bold) => {
  expect(inlinesOf(markdown)).toContainEqual({ type: 'strong', children: [text(bold)] });
});

test('HTML is literal text', () => {
  expect(inlinesOf('<script>alert(1)</script>')).toEqual([text('<script>alert(1)</script>')]);
});

test.each(['javascript:alert(1)', 'JaVa&#83;cript:x', 'file:///etc/hosts', 'tel:123', '/page'])(
  'a link to %s is only its label',
  (url) => {
    expect(inlinesOf(`[tap](${url})`)).toEqual([text('tap')]);
  },
);

test.each(['https://example.org/a', 'http://example.org/', 'mailto:a@example.org'])(
  'a link to %s is kept',
  (url) => {
    expect(inlinesOf(`[tap](${url})`)).toEqual([{ type: 'link', url, children: [text('tap')] }]);
  },
);

test.each([
  ['https://example.org에서 확인하세요', 'https://example.org'],
  ['https://example.org/guideをご覧ください', 'https://example.org/guide'],
  ['https://example.org/wiki/お茶', 'https://example.org/wiki/お茶'],
])('the address in %s is %s', (markdown, address) => {
  expect(inlinesOf(markdown)[0].url).toBe(encodeURI(address));
});

test.each(['2*3*4', '(a+b)*(c+d)*(e+f)', 'Lehrer*innen und Schüler*innen'])(
  'the stars in %s are no emphasis',
  (markdown) => {
    expect(inlinesOf(markdown)).toEqual([text(markdown)]);
  },
);

test.each(['[Datum]: 12.03.2027', '[田中]: こんにちは。'])(
  '%s is shown, since it defines no link',
  (line) => {
    expect(parseMarkdown(line)).toEqual([{ type: 'paragraph', children: [text(line)] }]);
  },
);

test('an image is a link to itself', () => {
  expect(inlinesOf('![A *red* chart](https://example.org/c.png)')).toEqual([
    { type: 'link', url: 'https://example.org/c.png', children: [text('A red chart')] },
  ]);
});

test('a mark is a citation only if it has a source and is not in code', () => {
  const [tea, coffee, teaAgain] = [source(1, 'tea'), source(2, 'coffee'), source(3, 'tea')];

  expect(inlinesOf('Tea [1][3], coffee [2], cocoa [9]; `row[1]`', [tea, coffee, teaAgain])).toEqual(
    [
      text('Tea '),
      mark(tea),
      mark(teaAgain),
      text(', coffee '),
      mark(coffee),
      text(', cocoa [9]; '),
      { type: 'code', text: 'row[1]' },
    ],
  );
});

test.each(['[1](https://invented.example/)', '[1]\n\n[1]: https://invented.example/'])(
  'in %j the mark leads to the retrieved source',
  (markdown) => {
    expect(inlinesOf(markdown, [source(1, 'tea')])).toEqual([mark(source(1, 'tea'))]);
  },
);

test('a source with an unsafe address makes no citation', () => {
  expect(inlinesOf('[1]', [{ index: 1, title: 'x', url: 'javascript:x' }])).toEqual([text('[1]')]);
});

test('a new line inside a paragraph is kept', () => {
  expect(inlinesOf('Yours,\nAna')).toEqual([text('Yours,'), { type: 'break' }, text('Ana')]);
});

test('a task list knows what is ticked', () => {
  const [list] = parseMarkdown('- [x] Tea\n- [ ] Milk\n- Sugar');

  expect(list.items.map(({ checked }) => checked)).toEqual([true, false, undefined]);
});

test('a quote ends at its first line with no sign', () => {
  expect(parseMarkdown('> Said.\nReply.')).toMatchObject([
    { type: 'quote' },
    { type: 'paragraph' },
  ]);
});

test('a byte order mark and Windows line endings change nothing', () => {
  expect(parseMarkdown('\uFEFF# A\r\n$$\r\nx\r\n$$')).toEqual(parseMarkdown('# A\n$$\nx\n$$'));
});

test('the site of an address is its host, not a name put before it', () => {
  expect(siteOf('https://bank.example@www.other.example:8080/a')).toBe('other.example');
});
