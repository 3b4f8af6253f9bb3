import {
  AlignmentType,
  Document,
  Footer,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
  type ILevelsOptions,
} from 'docx';
import { INK } from '../ink.ts';
import { printable } from '../printable.ts';
import { nonLatinLanguageOf } from '../script.ts';
import { contentOf, type Article, type Paper } from './article.ts';
import { docxBlock } from './docx-blocks.ts';
import { documentStyles, listLevels, twips } from './docx-styles.ts';

function pageNumbers(): Footer {
  const number = new TextRun({ children: [PageNumber.CURRENT], color: INK.muted });
  return new Footer({
    children: [new Paragraph({ alignment: AlignmentType.CENTER, children: [number] })],
  });
}

export async function articleDocx(article: Article, paper: Paper): Promise<Uint8Array> {
  // Each list has a numbering of its own, or Word would count on from the list before it.
  const lists: { reference: string; levels: ILevelsOptions[] }[] = [];
  const addList = (start: number | undefined) => {
    const reference = `list-${lists.length}`;
    lists.push({ reference, levels: listLevels(start) });
    return reference;
  };
  const textWidth = paper.width - 2 * paper.margin;
  const children = contentOf(article).parts.flatMap(({ block, direction }) =>
    docxBlock(block, { direction, depth: 0, textWidth, addList }),
  );

  const margin = twips(paper.margin);
  const page = {
    size: { width: twips(paper.width), height: twips(paper.height) },
    margin: { top: margin, bottom: margin, left: margin, right: margin },
  };
  const file = new Document({
    title: printable(article.title),
    creator: '',
    lastModifiedBy: '',
    styles: documentStyles(nonLatinLanguageOf(article.text)),
    numbering: { config: lists },
    sections: [{ properties: { page }, footers: { default: pageNumbers() }, children }],
  });
  return new Uint8Array(await Packer.toArrayBuffer(file));
}
