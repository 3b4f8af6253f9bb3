import type { Direction } from '@multitool/contract';
import {
  directionOfInlines,
  type Alignment,
  type Cell,
  type Table as TableBlock,
} from '@multitool/contract/markdown';
import {
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableRow,
  WidthType,
  type IRunOptions,
} from 'docx';
import { INK } from '../ink.ts';
import { runsOf } from './docx-runs.ts';
import { THIN_LINE, twips } from './docx-styles.ts';

const OPPOSITES: Record<Alignment, Alignment> = { start: 'end', center: 'center', end: 'start' };

/** A cell in another script reads in its own direction, but lines up with its column. */
function paragraphOf({ align, children }: Cell, tableDirection: Direction, format?: IRunOptions) {
  const direction = directionOfInlines(children, tableDirection);
  return new Paragraph({
    style: 'TableText',
    alignment: direction === tableDirection ? align : OPPOSITES[align],
    bidirectional: direction === 'rtl',
    children: runsOf(children, direction, format),
  });
}

export function docxTable(
  { header, rows }: TableBlock,
  direction: Direction,
  width: number,
): Table {
  const headerCell = (cell: Cell) =>
    new TableCell({
      shading: { fill: INK.softAccent },
      children: [paragraphOf(cell, direction, { bold: true })],
    });
  const bodyCell = (cell: Cell) => new TableCell({ children: [paragraphOf(cell, direction)] });

  return new Table({
    visuallyRightToLeft: direction === 'rtl',
    width: { size: twips(width), type: WidthType.DXA },
    columnWidths: header.map(() => twips(width / header.length)),
    margins: { top: twips(4), bottom: twips(4), left: twips(6), right: twips(6) },
    borders: { ...TableBorders.NONE, bottom: THIN_LINE, insideHorizontal: THIN_LINE },
    rows: [
      new TableRow({ tableHeader: true, children: header.map(headerCell) }),
      ...rows.map((row) => new TableRow({ children: row.map(bodyCell) })),
    ],
  });
}
