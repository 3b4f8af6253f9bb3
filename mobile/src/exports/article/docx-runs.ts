import { splitByDirection, type Direction } from '@multitool/contract';
import type { Inline, Style } from '@multitool/contract/markdown';
import {
  ExternalHyperlink,
  Math as Equation,
  TextRun,
  type IRunOptions,
  type ParagraphChild,
} from 'docx';
import { latexToMath } from 'docx/math';

const FORMATS: Record<Style, IRunOptions> = {
  strong: { bold: true },
  emphasis: { italics: true },
  strike: { strike: true },
};

// As a pair of brackets, since LibreOffice reads a lone bar as "or".
const ABSOLUTE_VALUE = /(?<![\w\\{])\|([\w +^-]+)\|/g;

/** Word does not work out directions by itself: each run must hold one direction and say which. */
function textRuns(text: string, direction: Direction, format: IRunOptions): TextRun[] {
  return splitByDirection(text, direction).map(
    (phrase) =>
      new TextRun({ ...format, text: phrase.text, rightToLeft: phrase.direction === 'rtl' }),
  );
}

/** One of Word's own equations, which can be edited there. A faulty formula shows its source. */
export function equationOf(tex: string): Equation | TextRun {
  try {
    return new Equation({
      children: latexToMath(tex.replace(ABSOLUTE_VALUE, '\\left|$1\\right|')),
    });
  } catch {
    return new TextRun({ text: tex, style: 'Code' });
  }
}

export function runsOf(
  inlines: Inline[],
  direction: Direction,
  format: IRunOptions = {},
): ParagraphChild[] {
  return inlines.flatMap((inline): ParagraphChild | ParagraphChild[] => {
    switch (inline.type) {
      case 'text':
        return textRuns(inline.text, direction, format);
      case 'code': {
        // Without the marks, a closing `;` moves to the far end in a right-to-left line.
        const text = direction === 'rtl' ? `\u200E${inline.text}\u200E` : inline.text;
        return new TextRun({ ...format, text, style: 'Code' });
      }
      case 'maths':
        return equationOf(inline.tex);
      case 'break':
        return new TextRun({ break: 1 });
      case 'citation': {
        const { index, url } = inline.citation;
        const children = textRuns(`[${index}]`, direction, { style: 'Citation' });
        return new ExternalHyperlink({ link: url, children });
      }
      case 'link': {
        const children = runsOf(inline.children, direction, { ...format, style: 'Hyperlink' });
        return new ExternalHyperlink({ link: inline.url, children });
      }
      default:
        return runsOf(inline.children, direction, { ...format, ...FORMATS[inline.type] });
    }
  });
}
