import { expect, test } from 'vitest';
import { parseMarkdown } from './index.ts';

const text = (words) => ({ type: 'text', text: words });
const formulasIn = (markdown) =>
  parseMarkdown(markdown)[0].children.flatMap(({ tex }) => tex ?? []);

test('prices stay text beside a formula', () => {
  const [paragraph] = parseMarkdown('A mug is $8 and a jug is $15, so solve $2x+1=9$.');

  expect(paragraph.children).toEqual([
    text('A mug is $8 and a jug is $15, so solve '),
    { type: 'maths', tex: '2x+1=9', display: false },
    text('.'),
  ]);
});

test.each([
  'From $5-$10 a month',
  'It is US$5 or R$ 25, or else 5$',
  'It costs $5 (or 5$).',
  'Un bol coûte 8 $ et le total = 15 $ ici',
  'Cafe ($$), bistro ($$$) and grill ($$)',
  'Copy it to $MY_HOME/$USER',
  '価格は$8で、送料は$3です',
])('%s holds no formula', (prose) => {
  expect(parseMarkdown(prose)).toEqual([{ type: 'paragraph', children: [text(prose)] }]);
});

test.each([
  [String.raw`So \(\int_0^2 3t^2\,dt = 8\).`, String.raw`\int_0^2 3t^2\,dt = 8`],
  ['ここで$x^2$を解く', 'x^2'],
  ['Water is H$_2$O', '_2'],
  ['The $n$th term', 'n'],
  ['Let $ x = 1 $ here', 'x = 1'],
  ['Then $a*b*c_1 + d_2$', 'a*b*c_1 + d_2'],
  [String.raw`Pay $\$5 + x$`, String.raw`\$5 + x`],
  [String.raw`So $20% \times 5$`, String.raw`20\% \times 5`],
])('%s holds the formula %s', (markdown, tex) => {
  expect(formulasIn(markdown)).toEqual([tex]);
});

test.each([
  String.raw`\[a - b\]`,
  '$$a - b$$',
  '$$\na - b\n$$',
  '\\[\na - b\n\\]',
  '```math\na - b\n```',
])('%j is a displayed formula', (markdown) => {
  expect(parseMarkdown(markdown)).toEqual([{ type: 'maths', tex: 'a - b' }]);
});

test('the lines of a formula are not read as lists and headings', () => {
  const blocks = parseMarkdown('So:\n$$\na\n=\nb\n- c\n$$');

  expect(blocks[1]).toEqual({ type: 'maths', tex: 'a\n=\nb\n- c' });
});

test('a displayed formula divides its sentence, and leaves no full stop stranded', () => {
  expect(parseMarkdown(String.raw`So \[x=1\]. Check it.`)).toEqual([
    { type: 'paragraph', children: [text('So ')] },
    { type: 'maths', tex: 'x=1' },
    { type: 'paragraph', children: [text('Check it.')] },
  ]);
});

test('escaped brackets around words are brackets', () => {
  const [paragraph] = parseMarkdown(String.raw`Yours, \[Your name\]`);

  expect(paragraph.children).toEqual([text('Yours, [Your name]')]);
});

test('maths inside code is untouched', () => {
  const code = String.raw`\(x\) \[y^2\] $z$`;

  expect(parseMarkdown(`\`${code}\`\n\n~~~\n| $|x|$ ${code}\n~~~`)).toMatchObject([
    { children: [{ type: 'code', text: code }] },
    { type: 'code', text: `| $|x|$ ${code}` },
  ]);
});

test('the bars of a formula do not split a cell', () => {
  const [table] = parseMarkdown('| f | name |\n|---|---|\n| $|x|$ | size |');

  expect(table.rows).toMatchObject([
    [{ children: [{ tex: '|x|' }] }, { children: [text('size')] }],
  ]);
});

test('prices in neighbouring cells stay apart', () => {
  const [table] = parseMarkdown('| Mug ($) | Jug ($) |\n|---|---|\n|$8|$15|');

  expect(table.rows).toMatchObject([[{ children: [text('$8')] }, { children: [text('$15')] }]]);
});
