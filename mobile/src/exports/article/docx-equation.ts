import { Math as Equation, TextRun } from 'docx';
import { latexToMath } from 'docx/math';

const ABSOLUTE_VALUE = /(?<![\w\\]|\{array\}\{)\|([\w +^-]+)\|/g;
const BRACKET_WITH_SCRIPT = /\(((?:[^()]|\([^()]*\))*)(?<!\\right|\\[bB]igg?r?)\)(?=[\^_])/g;

/** LibreOffice reads a lone bar as "or". */
function withBarsPaired(tex: string): string {
  return tex.replace(ABSOLUTE_VALUE, '\\left|$1\\right|');
}

/** In `(a+b)^2`, TeX raises only the `)`, and LibreOffice then drops the rest of the formula. */
function withBracketsGrouped(tex: string): string {
  return tex.replace(
    BRACKET_WITH_SCRIPT,
    (_, inside: string) => `{(${withBracketsGrouped(inside)})}`,
  );
}

/** One of Word's own equations, which can be edited there. A faulty formula shows its source. */
export function equationOf(tex: string): Equation | TextRun {
  try {
    return new Equation({ children: latexToMath(withBracketsGrouped(withBarsPaired(tex))) });
  } catch {
    return new TextRun({ text: tex, style: 'Code' });
  }
}
