const FENCE = /^[ >]*(```|~~~)/gm;
const FENCE_OR_NEW_PARAGRAPH = /^[ >]*(```|~~~)|\n\n(?=[\p{L}#])/gmu;
const OPEN_BRACKET_FORMULA = /\\\((?![^]*\\\))[^]*|\\\[(?![^]*\\\])[^]*/;
// An amount such as `$5` or `$5m` opens nothing.
const OPEN_DOLLAR_FORMULA = /(?<!\S)\$(?!\d+[kmb])(\d*[a-z\\(][^$\n]*)?$/;
const OPEN_LINK = /!?\[([^[\]\n]*)\]\([^\s)]*$/;
// With a space on both sides, as in `2 ** 3`, stars are text.
const BOLD_MARK = /\*\*(?=\S)|(?<=\S)\*\*/g;
// Signs whose meaning depends on what follows. A lone dash would make the line above a heading.
const UNDECIDED_SIGNS = /([*`\\]{1,3}|\n *-{1,2} ?)$/;

const isOpen = (text: string, delimiter: RegExp) => (text.match(delimiter)?.length ?? 0) % 2 === 1;

function withoutOpenFormula(prose: string): string {
  if (isOpen(prose, /\$\$/g)) return prose.slice(0, prose.lastIndexOf('$$'));
  return prose.replace(OPEN_BRACKET_FORMULA, '').replace(OPEN_DOLLAR_FORMULA, '');
}

function withLastLineClosed(paragraph: string): string {
  const line = paragraph.slice(paragraph.lastIndexOf('\n') + 1);
  const code = isOpen(line, /`/g) ? '`' : '';
  const bold = isOpen(line.replace(/`[^`]*`?/g, ''), BOLD_MARK) ? '**' : '';
  return paragraph.trimEnd() + code + bold;
}

/** An answer that is still arriving, with open bold and code closed and half a formula held back. */
export function tidyUnfinished(text: string): string {
  if (isOpen(text, FENCE) || text.endsWith('```')) return text;
  const start = Math.max(0, text.lastIndexOf('\n\n'));
  // A sign inside code opens no formula.
  const afterCode = Math.max(start, text.lastIndexOf('`') + 1);
  const paragraph = (text.slice(start, afterCode) + withoutOpenFormula(text.slice(afterCode)))
    .replace(OPEN_LINK, '$1')
    .replace(UNDECIDED_SIGNS, '');
  return text.slice(0, start) + withLastLineClosed(paragraph);
}

/** How much of an arriving answer can no longer change: all before its last plain paragraph. */
export function settledLength(text: string): number {
  let length = 0;
  let insideCode = false;
  for (const { index, 1: fence } of text.matchAll(FENCE_OR_NEW_PARAGRAPH)) {
    if (fence) insideCode = !insideCode;
    else if (!insideCode) length = index;
  }
  return length;
}
