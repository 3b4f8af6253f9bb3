import temml from 'temml';
import { escapeHtml } from '../html.ts';
import { widthOf } from '../text-width.ts';

// In ems of a formula's own type, on the narrower paper.
const LINE_WIDTH = 38;
const SPACE_AROUND_OPERATOR = 0.6;

export const codeHtml = (code: string) => `<code dir="ltr">${escapeHtml(code)}</code>`;

/** MathML, which the web view typesets with no script. A faulty formula shows its source. */
export function formulaHtml(tex: string, options: { displayMode: boolean }): string {
  try {
    return shrunkToFit(temml.renderToString(tex, { ...options, throwOnError: true }));
  } catch {
    return codeHtml(tex);
  }
}

/** A formula cannot wrap. If one is too wide, the printer shrinks every page and still cuts it. */
function shrunkToFit(mathMl: string): string {
  const width = Math.max(...mathMl.split('</mtr>').map(widthOfRow));
  if (width <= LINE_WIDTH) return mathMl;
  return `<span style="font-size: ${(LINE_WIDTH / width).toFixed(2)}em">${mathMl}</span>`;
}

/** Errs on the wide side, as it takes a fraction's two halves to lie side by side. */
function widthOfRow(mathMl: string): number {
  const operators = mathMl.match(/<mo>/g)?.length ?? 0;
  return widthOf(mathMl.replace(/<[^>]*>/g, '')) + operators * SPACE_AROUND_OPERATOR;
}
