import type { Direction } from '@multitool/contract';
import type { Block, List } from '@multitool/contract/markdown';
import { AlignmentType, Paragraph, TextRun, type IParagraphOptions, type Table } from 'docx';
import { equationOf } from './docx-equation.ts';
import { runsOf } from './docx-runs.ts';
import { DEEPEST_LEVEL, indentOf, THIN_LINE } from './docx-styles.ts';
import { docxTable } from './docx-table.ts';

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
      return [
        docxTable(block, place.direction, place.textWidth),
        ...paragraph({ style: 'TableText' }),
      ];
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
