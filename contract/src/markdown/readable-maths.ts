const SIGNS = new Map(
  Object.entries({
    times: '×',
    cdot: '×',
    div: '÷',
    pm: '±',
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
const GROUP = String.raw`\{((?:[^{}]|\{[^{}]*\})*)\}`;
const FRACTION = new RegExp(String.raw`\\[dt]?frac${GROUP}${GROUP}`, 'g');
const ROOT_OR_SCRIPT = new RegExp(String.raw`(\\sqrt|[_^])${GROUP}`, 'g');

const DIGIT_SCRIPT = /[_^](\d|\{\d+\})/g;

function smallDigits(script: string): string {
  const forms = script.startsWith('^') ? '⁰¹²³⁴⁵⁶⁷⁸⁹' : '₀₁₂₃₄₅₆₇₈₉';
  return script.replace(/\D/g, '').replace(/\d/g, (digit) => forms.charAt(Number(digit)));
}

const grouped = (tex: string) => (/^\\?[\w.]+$/.test(tex) ? `{${tex}}` : `(${tex})`);

/** A formula as one would type it in a message, in signs that read in any language. */
export function readableMaths(tex: string): string {
  return tex
    .replace(LAYOUT, ' ')
    .replace(FONT, '')
    .replace(FRACTION, (_, top: string, bottom: string) => `${grouped(top)}/${grouped(bottom)}`)
    .replace(ROOT_OR_SCRIPT, (_, sign: string, inside: string) => sign + grouped(inside))
    .replace(DIGIT_SCRIPT, smallDigits)
    .replace(/\\([a-z]+)/gi, (_, name: string) => SIGNS.get(name) ?? ` ${name} `)
    .replace(/[\\{}]/g, '')
    .replaceAll('^°', '°')
    .replace(/\s+/g, ' ')
    .trim();
}
