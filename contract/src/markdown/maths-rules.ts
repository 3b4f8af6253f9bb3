import type { MarkdownIt, StateBlock, StateCore, StateInline } from 'markdown-it';
import { formulaAt, tidyTex } from './formulas.ts';

const CLOSING_DELIMITERS: Record<string, string> = { $$: '$$', '\\[': '\\]' };
// The parser has replaced every null character by the time this one is put in.
const HIDDEN_BAR = '\0';

function inlineMaths(state: StateInline, silent: boolean): boolean {
  const sign = state.src[state.pos];
  if (sign !== '$' && sign !== '\\') return false;
  // The rest of a run such as `$$$`, whose first sign opened nothing.
  if (sign === '$' && state.src[state.pos - 1] === '$' && state.pending) return false;
  const formula = formulaAt(state.src, state.pos);
  if (!formula || formula.end > state.posMax) return false;
  if (!silent) state.push(formula.display ? 'display_maths' : 'maths', '', 0).content = formula.tex;
  state.pos = formula.end;
  return true;
}

/** A formula over several lines, which would otherwise be read as lists and headings. */
function blockMaths(state: StateBlock, first: number, end: number, silent: boolean): boolean {
  const lineAt = (line: number) => state.src.slice(state.bMarks[line], state.eMarks[line]).trim();
  const opening = lineAt(first).slice(0, 2);
  const closing = CLOSING_DELIMITERS[opening];
  if (!closing || lineAt(first).includes(closing, 2)) return false;

  const lines = [lineAt(first)];
  for (let next = first + 1; next < end && !state.isEmpty(next); next++) {
    const line = lineAt(next);
    lines.push(line);
    if (!line.includes(opening) && !line.includes(closing)) continue;
    if (line.indexOf(closing) !== line.length - 2) return false;
    if (silent) return true;
    state.push('display_maths', '', 0).content = tidyTex(lines.join('\n').slice(2, -2));
    state.line = next + 1;
    return true;
  }
  return false;
}

/** Keeps the bars of `$|x|$` from splitting a table's cell, which would drop the last cells. */
function hideBarsInFormulas(state: StateCore): void {
  state.src = state.src.replace(/^ *\|.*/gm, (row) => {
    let hidden = '';
    for (const { index } of row.matchAll(/\$+|\\./g)) {
      const formula = index >= hidden.length && formulaAt(row, index);
      if (!formula || formula.display) continue;
      hidden += row.slice(hidden.length, index);
      hidden += row.slice(index, formula.end).replaceAll('|', HIDDEN_BAR);
    }
    return hidden + row.slice(hidden.length);
  });
}

function restoreBars(state: StateCore): void {
  for (const token of state.tokens) token.content = token.content.replaceAll(HIDDEN_BAR, '|');
}

export function mathsRules(parser: MarkdownIt): void {
  parser.inline.ruler.before('escape', 'maths', inlineMaths);
  parser.block.ruler.before('table', 'maths', blockMaths, { alt: ['paragraph', 'blockquote'] });
  parser.core.ruler.before('block', 'hide_bars', hideBarsInFormulas);
  parser.core.ruler.after('block', 'restore_bars', restoreBars);
}
