import type { Direction } from '@multitool/contract';
import {
  directionOfInlines,
  type Block,
  type Cell,
  type List,
  type Table as TableBlock,
} from '@multitool/contract/markdown';
import {
  AlignmentType,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  TextRun,
  WidthType,
  type IParagraphOptions,
} from 'docx';
import { INK } from '../ink.ts';
import { equationOf, runsOf } from './docx-runs.ts';
import { DEEPEST_LEVEL, indentOf, THIN_LINE, twips } from './docx-styles.ts';

/** Where in the document a block stands. */
interface Place {
  direction: Direction;
  /** How many lists and quotes it is inside. */
  depth: number;
  style?: string;
  textWidth: number;
  /** Registers a list with the document, and gives the reference of its numbering. */
  addList: (start: number | undefined) => string;
}

// In a right-to-left paragraph Word reads left as the start, and right as the end.
const ALIGNMENTS = {
  start: AlignmentType.LEFT,
  center: AlignmentType.CENTER,
  end: AlignmentType.RIGHT,
};

const layoutAt = ({ direction, depth, style }: Place): IParagraphOptions => ({
  style,
  bidirectional: direction === 'rtl',
  indent: depth > 0 ? { left: indentOf(depth) } : undefined,
});

export function docxBlock(block: Block, place: Place): (Paragraph | Table)[] {
  const paragraph = (options: IParagraphOptions) => [
    new Paragraph({ ...layoutAt(place), ...options }),
  ];
  switch (block.type) {
    case 'paragraph':
      return paragraph({ children: runsOf(block.children, place.direction) });
    case 'heading':
      return paragraph({
        style: `Heading${block.level}`,
        children: runsOf(block.children, place.direction),
      });
    case 'code': {
      const lines = block.text.split('\n');
      const children = lines.map((text, index) => new TextRun({ text, break: index > 0 ? 1 : 0 }));
      return paragraph({ style: 'CodeBlock', bidirectional: false, children });
    }
    case 'maths':
      return paragraph({
        alignment: AlignmentType.CENTER,
        bidirectional: false,
        children: [equationOf(block.tex)],
      });
    case 'quote':
      return block.blocks.flatMap((child) => docxBlock(child, inside(place, 'Quote')));
    case 'rule':
      return paragraph({ border: { bottom: THIN_LINE } });
    case 'list':
      return docxList(block, place);
    case 'table':
      // Word leaves no room under a table, and joins two that touch.
      return [docxTable(block, place), ...paragraph({ style: 'TableText' })];
  }
}

const inside = (place: Place, style: string): Place => ({
  ...place,
  style,
  depth: place.depth + 1,
});

function docxList({ start, items }: List, place: Place): (Paragraph | Table)[] {
  const reference = place.addList(start);
  return items.flatMap(({ checked, blocks }) => {
    const opening = blocks[0]?.type === 'paragraph' ? blocks[0] : undefined;
    const box = checked === undefined ? [] : [new TextRun(checked ? '☑ ' : '☐ ')];
    const numbered = new Paragraph({
      numbering: { reference, level: Math.min(place.depth, DEEPEST_LEVEL) },
      bidirectional: place.direction === 'rtl',
      children: [...box, ...runsOf(opening?.children ?? [], place.direction)],
    });
    const rest = blocks.filter((block) => block !== opening);
    return [numbered, ...rest.flatMap((block) => docxBlock(block, inside(place, 'ListParagraph')))];
  });
}

function docxTable({ header, rows }: TableBlock, { direction, textWidth }: Place): Table {
  const paragraphOf = ({ align, children }: Cell, format?: { bold: boolean }) =>
    new Paragraph({
      style: 'TableText',
      alignment: ALIGNMENTS[align],
      bidirectional: direction === 'rtl',
      children: runsOf(children, directionOfInlines(children, direction), format),
    });
  const headerCell = (cell: Cell) =>
    new TableCell({
      shading: { fill: INK.softAccent },
      children: [paragraphOf(cell, { bold: true })],
    });
  const bodyCell = (cell: Cell) => new TableCell({ children: [paragraphOf(cell)] });

  return new Table({
    visuallyRightToLeft: direction === 'rtl',
    width: { size: twips(textWidth), type: WidthType.DXA },
    columnWidths: header.map(() => twips(textWidth / header.length)),
    margins: { top: twips(4), bottom: twips(4), left: twips(6), right: twips(6) },
    borders: { ...TableBorders.NONE, bottom: THIN_LINE, insideHorizontal: THIN_LINE },
    rows: [
      new TableRow({ tableHeader: true, children: header.map(headerCell) }),
      ...rows.map((row) => new TableRow({ children: row.map(bodyCell) })),
    ],
  });
}
