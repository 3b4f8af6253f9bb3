import type { Citation, Direction } from '@multitool/contract';
import {
  directionOfBlocks,
  directionOfInlines,
  parseMarkdown,
  writeMarkdown,
  type Block,
  type Cell,
  type Inline,
} from '@multitool/contract/markdown';
import { embed, isolateLeftToRight, markLines, MARKS } from './direction-marks.ts';
import { liftWideBlocks } from './wide-blocks.ts';

export const CITATION_SCHEME = 'citation:';

export const citationLink = ({ index }: Citation) => `${CITATION_SCHEME}${index}`;

interface Setting {
  citations?: readonly Citation[];
  interfaceDirection: Direction;
  /** The direction that the native view lays every table out in, whatever its language. */
  gridDirection: Direction;
  fontScale: number;
}

/**
 * Rewrites a model's Markdown for the native view. Left to its own parser, the view would load
 * images, drop HTML, miss `\( \)` and CJK emphasis, and strike out the middle of `~5~`.
 */
export function nativeMarkdown(text: string, setting: Setting): string {
  const { citations, interfaceDirection, gridDirection, fontScale } = setting;
  const blocks = liftWideBlocks(parseMarkdown(text, citations), fontScale);
  const textDirection = directionOfBlocks(blocks);

  function adaptCell(cell: Cell, tableDirection: Direction): Cell {
    const direction = directionOfInlines(cell.children, tableDirection);
    const children = adaptLines(cell.children, direction).flatMap(forCell);
    return {
      ...cell,
      children: direction === gridDirection ? children : embed(children, direction),
    };
  }

  function adaptLines(inlines: Inline[], direction: Direction): Inline[] {
    return markLines(adaptInlines(inlines, direction), direction, interfaceDirection);
  }

  // A list or a quote has one direction throughout, so that its markers stay on one side.
  function adapt(block: Block, direction: Direction): Block {
    const adaptAll = (inside: Block[]) => inside.map((child) => adapt(child, direction));
    const adaptRow = (row: Cell[]) => {
      const cells = row.map((cell) => adaptCell(cell, direction));
      return direction === gridDirection ? cells : cells.reverse();
    };
    switch (block.type) {
      case 'paragraph':
      case 'heading':
        return { ...block, children: adaptLines(block.children, direction) };
      case 'quote':
        return { ...block, blocks: adaptAll(block.blocks) };
      case 'list':
        return {
          ...block,
          items: block.items.map((item) => ({ ...item, blocks: adaptAll(item.blocks) })),
        };
      case 'table':
        return { ...block, header: adaptRow(block.header), rows: block.rows.map(adaptRow) };
      default:
        return block;
    }
  }

  return writeMarkdown(
    blocks.map((block) => adapt(block, directionOfBlocks([block], textDirection))),
  );
}

function adaptInlines(inlines: Inline[], direction: Direction): Inline[] {
  return inlines.flatMap((inline): Inline | Inline[] => {
    if (inline.type === 'citation') return chipOf(inline.citation, direction);
    if (inline.type === 'code' && direction === 'rtl') return isolateLeftToRight(inline);
    if (!('children' in inline)) return inline;
    return { ...inline, children: adaptInlines(inline.children, direction) };
  });
}

/** The spaces inside widen the target, and the thin one keeps it off its neighbour. */
function chipOf(citation: Citation, direction: Direction): Inline[] {
  // Without the mark, a chip after a Latin word would join that word's direction.
  const gap = direction === 'rtl' ? `${MARKS.rtl}\u202F` : '\u202F';
  const label: Inline = { type: 'text', text: `\u00A0${citation.index}\u00A0` };
  return [
    { type: 'text', text: gap },
    { type: 'link', url: citationLink(citation), children: [label] },
  ];
}

/** In a cell, the native parser knows no `<br>`, and shows the backslash of a bar inside code. */
function forCell(inline: Inline): Inline[] {
  if (inline.type === 'break') return [{ type: 'text', text: '\n' }];
  if ('children' in inline) return [{ ...inline, children: inline.children.flatMap(forCell) }];
  if (inline.type !== 'code') return [inline];
  const pieces = inline.text.split(/(\|+)/).filter(Boolean);
  return pieces.map((text) => ({ type: text.startsWith('|') ? 'text' : 'code', text }));
}
