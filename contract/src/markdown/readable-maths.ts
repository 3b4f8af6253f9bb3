const SIGNS = new Map(
  Object.entries({
    times: '×',
    cdot: '×',
    div: '÷',
    pm: '±',
    lt: '<',
    gt: '>',
    le: '≤',
    leq: '≤',
    ge: '≥',
    geq: '≥',
    ne: '≠',
    neq: '≠',
    approx: '≈',
    infty: '∞',
    sqrt: '√',
    int: '∫',
    sum: '∑',
    to: '→',
    rightarrow: '→',
    Rightarrow: '⇒',
    implies: '⇒',
    circ: '°',
    pi: 'π',
    dots: '…',
    ldots: '…',
    cdots: '…',
  }),
);

const LAYOUT = /\\(?:(?:begin|end)\{\w+\*?\}|(?:left|right|q?quad|displaystyle)\b|[\\,;:! ])|&/g;
const FONT = /\\(?:text\w{0,2}|math\w{2,4}|operatorname|boxed)(?=\{)/g;
const DIGIT_SCRIPT = /[_^](\d|\{\d+\})/g;

const DEEPEST_NESTING = 5;

/** The pattern of what lies between two braces, with others nested this deep. */
function nested(depth: number): string {
  return depth === 0 ? '[^{}]*' : String.raw`(?:[^{}]|\{${nested(depth - 1)}\})*`;
}

const GROUP = String.raw`\s?\{(${nested(DEEPEST_NESTING)})\}`;
const FRACTION = new RegExp(String.raw`\\[dt]?frac${GROUP}${GROUP}`, 'g');
const ROOT_OR_SCRIPT = new RegExp(String.raw`(\\sqrt|[_^])${GROUP}`, 'g');
const ONE_TERM = /^([\d.]+|\p{L}|\\[a-z]+)$/iu;

const grouped = (tex: string) => (ONE_TERM.test(tex) ? `{${tex}}` : `(${tex})`);

/** The spaces keep a neighbour out: two and a half is not `21/2`. */
function onOneLine(tex: string): string {
  let line = tex;
  for (let depth = 0; depth < DEEPEST_NESTING; depth++) {
    line = line
      .replace(FRACTION, (_, top: string, bottom: string) => ` ${grouped(top)}/${grouped(bottom)} `)
      .replace(ROOT_OR_SCRIPT, (_, sign: string, inside: string) => `${sign}${grouped(inside)} `);
  }
  return line;
}

function smallDigits(script: string): string {
  const forms = script.startsWith('^') ? '⁰¹²³⁴⁵⁶⁷⁸⁹' : '₀₁₂₃₄₅₆₇₈₉';
  return script.replace(/\D/g, '').replace(/\d/g, (digit) => forms.charAt(Number(digit)));
}

/** A formula as one would type it in a message, in signs that read in any language. */
export function readableMaths(tex: string): string {
  const simplified = tex
    .replace(LAYOUT, ' ')
    .replace(FONT, '')
    .replace(/frac(\d)(\d)/g, 'frac{$1}{$2}')
    .replace(/\\sqrt\[(\d+)\]/g, String.raw` ^{$1}\sqrt`)
    .replace(DIGIT_SCRIPT, smallDigits);
  return onOneLine(simplified)
    .replace(/\\([a-z]+)/gi, (_, name: string) => SIGNS.get(name) ?? ` ${name} `)
    .replaceAll('}{', ' ')
    .replace(/[\\{}]/g, '')
    .replaceAll('^°', '°')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=\))/g, '')
    .trim();
}
