import { BorderStyle, LevelFormat, type ILevelsOptions, type IStylesOptions } from 'docx';
import { INK } from '../ink.ts';

/** Word measures lengths in twentieths of a point, and type in halves of one. */
export const twips = (points: number) => Math.round(points * 20);
const halfPoints = (points: number) => points * 2;

export const DEEPEST_LEVEL = 8;
export const THIN_LINE = { style: BorderStyle.SINGLE, size: 6, color: INK.line };

export const indentOf = (depth: number) => twips(22 * depth);

/** The levels of one list's numbering: bullets, or numbers that begin at `start`. */
export function listLevels(start: number | undefined): ILevelsOptions[] {
  return Array.from({ length: DEEPEST_LEVEL + 1 }, (_, level) => ({
    level,
    start,
    format: start === undefined ? LevelFormat.BULLET : LevelFormat.DECIMAL,
    text: start === undefined ? '•' : `%${level + 1}.`,
    style: { paragraph: { indent: { left: indentOf(level + 1), hanging: twips(18) } } },
  }));
}

const heading = (points: number) => ({
  run: { size: halfPoints(points), bold: true, color: INK.text },
  paragraph: { keepNext: true, spacing: { before: twips(16), after: twips(6) } },
});

/** Word takes a font and a language for each family of scripts, and picks by the character. */
export function documentStyles(language: string | undefined): IStylesOptions {
  const isKorean = language === 'ko-KR';
  const isHindi = language === 'hi-IN';
  const code = { font: 'Courier New', size: halfPoints(10), noProof: true };
  const shading = { fill: INK.tint };
  return {
    default: {
      document: {
        run: {
          size: halfPoints(11),
          color: INK.text,
          font: {
            ascii: 'Arial',
            hAnsi: 'Arial',
            eastAsia: isKorean ? 'Malgun Gothic' : 'Yu Gothic',
            cs: isHindi ? 'Nirmala UI' : 'Arial',
          },
          language: {
            eastAsia: isKorean ? 'ko-KR' : 'ja-JP',
            bidirectional: isHindi ? 'hi-IN' : 'ar-SA',
          },
        },
        paragraph: { spacing: { after: twips(8), line: 288, lineRule: 'auto' } },
      },
      heading1: heading(22),
      heading2: heading(15),
      heading3: heading(13),
      heading4: heading(11),
      heading5: heading(11),
      heading6: heading(11),
      listParagraph: { paragraph: { spacing: { after: twips(6) } } },
      hyperlink: { run: { color: INK.accent, underline: {} } },
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true },
      { id: 'Quote', name: 'Quote', basedOn: 'Normal', run: { color: INK.muted } },
      { id: 'CodeBlock', name: 'Code Block', basedOn: 'Normal', run: code, paragraph: { shading } },
      {
        id: 'TableText',
        name: 'Table Text',
        basedOn: 'Normal',
        run: { size: halfPoints(10) },
        paragraph: { spacing: { after: 0 } },
      },
    ],
    characterStyles: [
      { id: 'Code', name: 'Code', run: { ...code, shading } },
      { id: 'Citation', name: 'Citation', run: { color: INK.accent, superScript: true } },
    ],
  };
}
