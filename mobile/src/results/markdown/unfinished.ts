import remend, { isWithinCodeBlock } from 'remend';

const OPEN_BRACKET_FORMULA = /\\\((?![^]*\\\))|\\\[(?![^]*\\\])|\\$/;
const OPEN_DOLLAR_FORMULA = /(?<!\S)\$(?:\d*[a-z\\(][^$\n]*)?$/;

/** Where a formula that has not closed yet begins in the last paragraph, or -1. */
function openFormulaIn(paragraph: string): number {
  const hasOpenDisplay = paragraph.split('$$').length % 2 === 0;
  if (hasOpenDisplay) return paragraph.lastIndexOf('$$');
  const bracket = paragraph.search(OPEN_BRACKET_FORMULA);
  const dollar = paragraph.search(OPEN_DOLLAR_FORMULA);
  return dollar >= 0 ? dollar : bracket;
}

/** An answer that is still arriving, with open emphasis closed and half a formula held back. */
export function tidyUnfinished(text: string): string {
  const start = Math.max(0, text.lastIndexOf('\n\n'));
  const formula = openFormulaIn(text.slice(start));
  const holdsBack = formula >= 0 && !isWithinCodeBlock(text, start + formula);
  return remend(holdsBack ? text.slice(0, start + formula) : text, {
    linkMode: 'text-only',
    pendingInlineMarkers: true,
    htmlTags: false,
    katex: false,
    singleTilde: false,
    comparisonOperators: false,
  });
}
