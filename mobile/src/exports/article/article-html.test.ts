import { EVERY_SCRIPT } from '../../../test/sample-decks.ts';
import { articleHtml } from './article-html.ts';
import { paperFor } from './article.ts';

const pageOf = (text, article?) =>
  articleHtml({ title: 'Notes', text, ...article }, paperFor('DE'));

test.each([String.raw`\(\int_0^2 3t^2\,dt = 8\)`, String.raw`\[\int_0^2 3t^2\,dt = 8\]`])(
  '%s is typeset',
  (formula) => {
    expect(pageOf(formula)).toMatch(/<math.*<msubsup>.*∫.*<\/math>/);
  },
);

test('a formula that is too wide for the page gets smaller type', () => {
  expect(pageOf(`$$${'x+'.repeat(40)}1$$`)).toMatch(/font-size: 0\.\d+em"><math/);
});

test('a formula of many short rows keeps its type', () => {
  const rows = String.raw`x + y &= 1 \\`.repeat(40);

  expect(pageOf(String.raw`$$\begin{aligned}${rows}\end{aligned}$$`)).toContain('"formula"><math');
});

test('a faulty formula shows its source as text', () => {
  expect(pageOf(String.raw`$\nope{<b>}$`)).toContain(String.raw`\nope{&#60;b&#62;}</code>`);
});

test.each([
  '<script>alert(1)</script>',
  '[tap](javascript:alert(1))',
  '![chart](https://example.org/c.png)',
  String.raw`$\text{<script>alert(1)</script>}$`,
  String.raw`$\href{javascript:alert(1)}{x}$`,
  String.raw`$\includegraphics{https://example.org/c.png}$`,
  '```\n</pre><script>\n```',
])('%j gives nothing that runs or loads', (text) => {
  expect(pageOf(text)).not.toMatch(/<script|<img|href="javascript/);
});

test('the title is literal text', () => {
  expect(pageOf('', { title: '</title><b>' })).toContain(
    '<title>&#60;/title&#62;&#60;b&#62;</title>',
  );
});

test('every script is there as text, in order', () => {
  expect(pageOf(EVERY_SCRIPT)).toContain(`>${EVERY_SCRIPT}</p>`);
});

test('each paragraph takes the direction of its main script', () => {
  expect(pageOf('An English opening of some length.\n\nReact هي مكتبة لبناء الواجهات.')).toMatch(
    /<p dir="ltr">An English.*\n<p dir="rtl">React/,
  );
});

test('code is left to right on an Arabic page', () => {
  expect(pageOf('اكتب هذا\n\n```\ntotal = add(a[0], -1);\n```')).toContain(
    '<pre dir="ltr">total = add(a[0], -1);</pre>',
  );
});

test('a Japanese page says so, to get Japanese letter shapes', () => {
  expect(pageOf('直角の骨')).toContain('lang="ja-JP"');
});

test('sources with Latin names stay on the side of their Arabic heading', () => {
  const citations = [{ index: 1, title: 'example.org', url: 'https://example.org/tea' }];

  const page = pageOf('الشاي [1]', { sources: { heading: 'المصادر', citations } });

  expect(page).toContain('<ol dir="rtl">');
});
