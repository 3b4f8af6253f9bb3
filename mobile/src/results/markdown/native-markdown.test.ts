import { loadNativeParser } from '../../../test/native-parser.ts';
import { nativeMarkdown } from './native-markdown.ts';

const [LEFT_TO_RIGHT, RIGHT_TO_LEFT] = ['\u200E', '\u200F'];
const ARABIC_INTERFACE = { interfaceDirection: 'rtl' };

let parseNatively;
beforeAll(async () => {
  parseNatively = await loadNativeParser();
});

const drawn = (text, setting?) =>
  parseNatively(
    nativeMarkdown(text, {
      interfaceDirection: 'ltr',
      gridDirection: 'ltr',
      fontScale: 1,
      ...setting,
    }),
  );

describe('maths', () => {
  const integral = String.raw`\int_0^2 3t^2\,dt = 8`;

  test('two prices stay text beside one formula', () => {
    expect(drawn('A mug is $8 and a jug is $15, so solve $2x+1=9$.')).toBe(
      '⟨Paragraph A mug is $8 and a jug is $15, so solve ⟨LatexMathInline 2x+1=9⟩.⟩',
    );
  });

  test('formulas in brackets are typeset', () => {
    expect(drawn(`\\(${integral}\\)\n\n\\[${integral}\\]`)).toBe(
      `⟨Paragraph ⟨LatexMathInline ${integral}⟩⟩⟨LatexMathDisplay ${integral}⟩`,
    );
  });

  test('a formula inside code is untouched', () => {
    expect(drawn(`\`\\(${integral}\\)\``)).toBe(`⟨Paragraph ⟨Code \\(${integral}\\)⟩⟩`);
  });

  test('a formula that touches Japanese text is typeset', () => {
    expect(drawn('ここで$x^2$を解く')).toBe('⟨Paragraph ここで⟨LatexMathInline x^2⟩を解く⟩');
  });

  test('a star in a formula does not end the emphasis around it', () => {
    expect(drawn(String.raw`*so \(a*b\)*`)).toBe(
      String.raw`⟨Paragraph ⟨Emphasis so ⟨LatexMathInline a\ast b⟩⟩⟩`,
    );
  });

  test('a formula in a step is lifted to where it can scroll, and the steps keep their numbers', () => {
    expect(drawn('1. Write:\n   $$x=1$$\n2. Check.')).toBe(
      '⟨Paragraph ⟨Strong 1.⟩ Write:⟩⟨LatexMathDisplay x=1⟩⟨Paragraph ⟨Strong 2.⟩ Check.⟩',
    );
  });

  test('with large text, a formula too wide for its line gets a line of its own', () => {
    expect(drawn('So $(x-2)(x-3) = x^2-5x+6$.', { fontScale: 2 })).toBe(
      '⟨Paragraph So⟩⟨LatexMathDisplay (x-2)(x-3) = x^2-5x+6⟩',
    );
  });

  test('a wide formula in a bold answer gets a line of its own too', () => {
    expect(drawn('**So $(x-2)(x-3) = x^2-5x+6$**', { fontScale: 2 })).toContain(
      '⟨LatexMathDisplay',
    );
  });
});

describe('text', () => {
  test.each([
    ['この薬は**「食後」**に飲みます。', 'この薬は⟨Strong 「食後」⟩に飲みます。'],
    ['**부가세(10%)**를 더하세요.', '⟨Strong 부가세(10%)⟩를 더하세요.'],
  ])('%s is bold, with no asterisks', (text, expected) => {
    expect(drawn(text)).toBe(`⟨Paragraph ${expected}⟩`);
  });

  test.each(['<script>alert(1)</script>', '<video src="clip.mp4">', 'a ||b|| c', 'about ~5~ km'])(
    '%s is drawn as it is written',
    (text) => {
      expect(drawn(text)).toBe(`⟨Paragraph ${text}⟩`);
    },
  );

  test('a javascript: link is only its label', () => {
    expect(drawn('[tap](javascript:alert(1))')).toBe('⟨Paragraph tap⟩');
  });

  test('a remote image is a link, also after an exclamation mark', () => {
    expect(drawn('Look!![chart](https://example.org/c.png)')).toBe(
      '⟨Paragraph Look!⟨Link:https://example.org/c.png chart⟩⟩',
    );
  });

  test('only the marks that have a source become links', () => {
    const citations = [1, 2, 3].map((index) => ({ index, title: '', url: 'https://example.org/' }));

    const outline = drawn('Tea [1][3], coffee [2], cocoa [9]; `row[1]`', { citations });

    expect(outline.replace(/[\u00A0\u202F]/g, '')).toBe(
      '⟨Paragraph Tea ⟨Link:citation:1 1⟩⟨Link:citation:3 3⟩, coffee ⟨Link:citation:2 2⟩, cocoa [9]; ⟨Code row[1]⟩⟩',
    );
  });
});

describe('tables', () => {
  test('a table inside a list is lifted to where it is drawn', () => {
    expect(drawn('- Prices:\n\n  | Tea |\n  |---|\n  | 8 |')).toMatch(
      /^⟨Paragraph ⟨Strong •⟩ Prices:⟩⟨Table /,
    );
  });

  test('an Arabic table starts on the right, also in a grid that runs left to right', () => {
    expect(drawn('| المنتج | السعر |\n|---|---|')).toMatch(/السعر.*المنتج/);
  });

  test('an English table starts on the left, also in a grid that runs right to left', () => {
    expect(drawn('| Tea | Price |\n|---|---|', { gridDirection: 'rtl' })).toMatch(/Price.*Tea/);
  });

  test('a cell can hold two lines', () => {
    expect(drawn('| Tea |\n|---|\n| hot<br>cold |')).toContain('⟨TableCell hot\ncold⟩');
  });

  test.each(['`a\\|b`', '**`a\\|b`**'])('the bar in a cell of %s has no backslash', (cell) => {
    expect(drawn(`| Or |\n|---|\n| ${cell} |`)).toContain('⟨Code a⟩|⟨Code b⟩');
  });
});

describe('direction', () => {
  test('an Arabic paragraph that starts with a Latin name is right to left', () => {
    expect(drawn('React هي مكتبة لبناء الواجهات.')).toBe(
      `⟨Paragraph ${RIGHT_TO_LEFT}React هي مكتبة لبناء الواجهات.⟩`,
    );
  });

  test('a paragraph that starts in its own script gets no mark', () => {
    expect(drawn('مرحبا بك\n\nHello there', ARABIC_INTERFACE)).toBe(
      '⟨Paragraph مرحبا بك⟩⟨Paragraph Hello there⟩',
    );
  });

  test('a sum in an English answer stays left to right in the Arabic interface', () => {
    expect(drawn('So:\n4 - 1 = 3', ARABIC_INTERFACE)).toContain(`${LEFT_TO_RIGHT}4 - 1 = 3`);
  });

  test('every item of an Arabic list is right to left', () => {
    expect(drawn('- مكتبة الواجهات\n- React')).toContain(`${RIGHT_TO_LEFT}React`);
  });

  test('a block of code in an Arabic answer gets no direction marks', () => {
    const answer = 'اكتب هذا:\n\n```\ntotal = add(a[0], -1);\n```';

    expect(drawn(answer, ARABIC_INTERFACE)).toContain('⟨CodeBlock total = add(a[0], -1);\n⟩');
  });

  test('code inside an Arabic sentence is isolated from it', () => {
    expect(drawn('اكتب `add();` هنا')).toContain('\u2066⟨Code add();⟩\u2069');
  });
});
