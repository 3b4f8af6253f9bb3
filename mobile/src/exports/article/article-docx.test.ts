import { partOf } from '../../../test/office-file.ts';
import { EVERY_SCRIPT } from '../../../test/sample-decks.ts';
import { articleDocx } from './article-docx.ts';
import { paperFor } from './article.ts';

const fileOf = (text, article?) =>
  articleDocx({ title: 'Notes', text, ...article }, paperFor('DE'));
const bodyOf = async (text) => partOf(await fileOf(text), 'word/document.xml');
const wordsOf = (xml) => xml.replace(/<[^>]*>/g, '');
const runsOf = async (text) => (await bodyOf(text)).match(/<w:r>.*?<\/w:r>/g);

test("a heading has Word's own heading style", async () => {
  expect(await bodyOf('## Tides')).toContain('<w:pStyle w:val="Heading2"/>');
});

test('each numbered list counts on its own', async () => {
  const [a, b, c] = (await bodyOf('1. a\n2. b\n\nThen:\n\n1. c')).match(/<w:numId [^>]*>/g);

  expect(b).toBe(a);
  expect(c).not.toBe(a);
});

test('a table is a real table, whose header repeats on each page', async () => {
  expect(await bodyOf('| Tea |\n|---|\n| Green |')).toMatch(/<w:tbl>.*<w:tblHeader\/>.*Tea.*Green/);
});

test('a citation links to its source', async () => {
  const citations = [{ index: 1, title: 'On tea', url: 'https://example.org/tea' }];
  const file = await fileOf('Tea [1]', { sources: { heading: 'Sources', citations } });

  const [, id] = /<w:hyperlink [^>]*r:id="([^"]+)"/.exec(await partOf(file, 'word/document.xml'));

  expect(await partOf(file, 'word/_rels/document.xml.rels')).toMatch(
    new RegExp(`Id="${id}"[^>]*Target="https://example.org/tea"`),
  );
});

test('an Arabic paragraph is right to left, whatever script it starts with', async () => {
  expect(await bodyOf('React هي مكتبة لبناء الواجهات.')).toContain('<w:bidi/>');
});

test.each([
  ['نحن نستخدم React Native.', 'React Native'],
  ['نستخدم GPT-4 منذ 2024', 'GPT-4'],
  ['شركة Acme (Europe) هنا', 'Acme (Europe)'],
  ['نستخدم **Google** Cloud هنا', 'Google Cloud'],
])('in %s, only %s runs left to right', async (text, name) => {
  const leftToRight = (await runsOf(text)).filter((run) => !run.includes('<w:rtl/>'));

  expect(wordsOf(leftToRight.join(''))).toBe(name);
});

test('a column of figures in an Arabic table lines up at its end', async () => {
  expect(await bodyOf('| السعر |\n|--:|')).toContain('<w:bidi/><w:jc w:val="end"/>');
});

test('bold reaches Arabic and Hindi, which Word formats apart', async () => {
  expect(await bodyOf('**बिक्री**')).toContain('<w:bCs/>');
});

test.each([
  ['売上の報告', 'w:eastAsia="Yu Gothic"'],
  ['매출 보고서', 'w:eastAsia="Malgun Gothic"'],
  ['बिक्री की रिपोर्ट', 'w:cs="Nirmala UI"'],
])('%s gets a font of its script', async (text, font) => {
  expect(await partOf(await fileOf(text), 'word/styles.xml')).toContain(font);
});

test('every script is there as text, in order', async () => {
  expect(wordsOf(await bodyOf(EVERY_SCRIPT))).toBe(EVERY_SCRIPT);
});

test("a formula is one of Word's own equations", async () => {
  expect(await bodyOf(String.raw`\(\frac{1}{2}\)`)).toMatch(/<m:oMath><m:f>/);
});

test('a power belongs to the whole of its bracket, or LibreOffice would lose the formula', async () => {
  const [base] = /<m:e>.*<\/m:e>/.exec(await bodyOf('$P(1+f(r))^t$'));

  expect(wordsOf(base)).toBe('(1+f(r))');
});

test.each(['|x|', String.raw`\frac{|a-b|}{2}`])('the bars of %s are a pair', async (tex) => {
  expect(await bodyOf(`$${tex}$`)).toContain('<m:begChr m:val="|"/>');
});

test('a faulty formula shows its source', async () => {
  expect(wordsOf(await bodyOf(String.raw`$\nope{1}$`))).toBe(String.raw`\nope{1}`);
});

test('HTML is literal text', async () => {
  expect(wordsOf(await bodyOf('<b>Hi</b>'))).toBe('&lt;b&gt;Hi&lt;/b&gt;');
});

test('an image is only its description', async () => {
  expect(wordsOf(await bodyOf('![chart](https://example.org/c.png)'))).toBe('chart');
});

test('a pasted control character, which would make Word refuse the file, is dropped', async () => {
  expect(wordsOf(await bodyOf('Te\u0008a 😀'))).toBe('Tea 😀');
});
