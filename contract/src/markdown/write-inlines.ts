import type { Inline, Style } from './tree.ts';

type Place = 'paragraph' | 'heading' | 'cell';

const DELIMITERS: Record<Style, string> = { strong: '**', emphasis: '*', strike: '~~' };
const LINE_BREAKS: Record<Place, string> = { paragraph: '\\\n', heading: ' ', cell: '<br>' };

const MARKUP = /[\\`*[<$|~]|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])/gi;
// A closing bracket is escaped only where it must be, since `\[ \]` also reads as a formula.
const MARKUP_IN_A_LABEL = new RegExp(`]|${MARKUP.source}`, 'gi');
const FIRST_LETTER = /^[^\s\p{P}]/u;
const LAST_LETTER = /[^\s\p{P}$<`|~]$/u;
// Most parsers ignore these delimiters when a letter touches them, as it does in `は**「食後」**に`.
const OPENS_ONLY_APART = /^(\$|~~|\*+[^\p{L}\p{N}*])/u;
const CLOSES_ONLY_APART = /(\$|~~|[^\p{L}\p{M}\p{N}*]\*+)$/u;

/** Reads as the character itself, but counts as punctuation beside a delimiter. */
const reference = (character: string) => `&#${character.codePointAt(0) ?? 0};`;

/** A run of backticks longer than any in the code. */
export function fenceFor(code: string, shortest: number): string {
  const longest = (code.match(/`+/g) ?? []).reduce((most, run) => Math.max(most, run.length), 0);
  return '`'.repeat(Math.max(shortest, longest + 1));
}

function writeCode(code: string, place: Place): string {
  const fence = fenceFor(code, 1);
  const padding = /^[` ]|`$/.test(code) && code.trim() ? ' ' : '';
  const text = place === 'cell' ? code.replaceAll('|', '\\|') : code;
  return fence + padding + text + padding + fence;
}

/** The same formula on one line, with nothing in it that also reads as Markdown. */
export function writeTex(tex: string): string {
  return tex
    .replace(/\s+/g, ' ')
    .replace(/(\\(?:begin|end)\{\w+|\\operatorname|\\tag)?\*/g, (star, name?: string) =>
      name ? star : '\\ast ',
    )
    .replace(/(?<!\\)\$([^$]*)\$/g, '\\($1\\)')
    .replace(/(?<!\\)\$/g, '\\$&')
    .replaceAll('](', '] (')
    .trim();
}

function writeFormula(tex: string, place: Place): string {
  const text = place === 'cell' ? tex.replaceAll('\\|', '\\Vert ').replaceAll('|', '\\vert ') : tex;
  return `$${writeTex(text)}$`;
}

const writeLink = (label: string, url: string) =>
  `[${label}](${url.replace(/[()\\]/g, '\\$&').replace(/[\s<>|`]/g, encodeURIComponent)})`;

function writeInline(inline: Inline, place: Place, markup: RegExp): string {
  switch (inline.type) {
    case 'text':
      return inline.text.replace(markup, '\\$&').replace(/\n/g, reference);
    case 'code':
      return writeCode(inline.text, place);
    case 'maths':
      return writeFormula(inline.tex, place);
    case 'break':
      return LINE_BREAKS[place];
    case 'citation':
      return writeLink(`[${inline.citation.index}]`, inline.citation.url);
    case 'link':
      return writeLink(writeInlines(inline.children, place, MARKUP_IN_A_LABEL), inline.url);
    default: {
      const inside = writeInlines(inline.children, place, markup).replace(
        /^\s|[^\S\n]$/g,
        reference,
      );
      return inside && DELIMITERS[inline.type] + inside + DELIMITERS[inline.type];
    }
  }
}

export function writeInlines(inlines: Inline[], place: Place, markup = MARKUP): string {
  const parts = inlines
    .map((inline) => ({
      isText: inline.type === 'text',
      source: writeInline(inline, place, markup),
    }))
    .filter(({ source }) => source);
  const markupAt = (index: number) => (parts[index]?.isText ? '' : (parts[index]?.source ?? ''));

  return parts
    .map(({ isText, source }, index) => {
      const [before, after] = [markupAt(index - 1), markupAt(index + 1)];
      return isText ? setApart(source, before, after) : separate(source, after);
    })
    .join('');
}

function setApart(text: string, before: string, after: string): string {
  let apart = text;
  if (CLOSES_ONLY_APART.test(before)) apart = apart.replace(FIRST_LETTER, reference);
  if (OPENS_ONLY_APART.test(after)) apart = apart.replace(LAST_LETTER, reference);
  // An exclamation mark would turn the link after it into an image.
  return after.startsWith('[') ? apart.replace(/!$/, '\\!') : apart;
}

/** Two delimiters that touch would read as one longer delimiter. */
function separate(markup: string, after: string): string {
  const touches = /^[*~$`]/.test(after) && markup.endsWith(after.charAt(0));
  return touches ? markup + reference('\u200B') : markup;
}
