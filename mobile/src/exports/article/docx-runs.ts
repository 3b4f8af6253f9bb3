import type { Direction } from '@multitool/contract';
import type { Inline, Style } from '@multitool/contract/markdown';
import { ExternalHyperlink, TextRun, type IRunOptions, type ParagraphChild } from 'docx';
import { equationOf } from './docx-equation.ts';
import { phrasesOf } from './phrases.ts';

const FORMATS: Record<Style, IRunOptions> = {
  strong: { bold: true },
  emphasis: { italics: true },
  strike: { strike: true },
};

export function runsOf(
  paragraph: Inline[],
  direction: Direction,
  paragraphFormat: IRunOptions = {},
): ParagraphChild[] {
  // Word does not work out directions by itself: each run must hold one direction and say which.
  const phrases = phrasesOf(paragraph, direction);
  const textRuns = (inline: Inline, format: IRunOptions) =>
    (phrases.get(inline) ?? []).map((phrase) => new TextRun({ ...format, ...phrase }));

  const runs = (inlines: Inline[], format: IRunOptions): ParagraphChild[] =>
    inlines.flatMap((inline): ParagraphChild | ParagraphChild[] => {
      switch (inline.type) {
        case 'text':
          return textRuns(inline, format);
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
          const children = textRuns(inline, { style: 'Citation' });
          return new ExternalHyperlink({ link: inline.citation.url, children });
        }
        case 'link': {
          const children = runs(inline.children, { ...format, style: 'Hyperlink' });
          return new ExternalHyperlink({ link: inline.url, children });
        }
        default:
          return runs(inline.children, { ...format, ...FORMATS[inline.type] });
      }
    });

  return runs(paragraph, paragraphFormat);
}
