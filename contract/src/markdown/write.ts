import type { Alignment, Block, Cell, Inline, List, Table } from './tree.ts';
import { fenceFor, writeInlines, writeTex } from './write-inlines.ts';

const COLUMN_RULES: Record<Alignment, string> = { start: '---', center: ':-:', end: '--:' };

/** Markdown that any GFM parser with `$` maths reads back as the same tree. */
export function writeMarkdown(blocks: Block[]): string {
  return blocks.map(writeBlock).join('\n\n');
}

function writeBlock(block: Block): string {
  switch (block.type) {
    case 'paragraph':
      return writeParagraph(block.children);
    case 'heading': {
      const text = writeInlines(block.children, 'heading').replace(/(^| )(#+)$/, '$1\\$2');
      return `${'#'.repeat(block.level)} ${text}`;
    }
    case 'code': {
      const fence = fenceFor(block.text, 3);
      return `${fence}${block.language}\n${block.text}\n${fence}`;
    }
    case 'maths':
      return `$$${writeTex(block.tex)}$$`;
    case 'quote':
      return `> ${writeMarkdown(block.blocks).replaceAll('\n', '\n> ')}`;
    case 'rule':
      return '***';
    case 'list':
      return writeList(block);
    case 'table':
      return writeTable(block);
  }
}

/** Escapes whatever would start another kind of block at the start of a line. */
function writeParagraph(inlines: Inline[]): string {
  return writeInlines(inlines, 'paragraph')
    .replace(/(^|\n)[ \t]+/g, '$1')
    .replace(/(^|\n)([#>+=-])/g, '$1\\$2')
    .replace(/(^|\n)(\d+)([.)])(?!\S)/g, '$1$2\\$3');
}

function writeList({ start, items }: List): string {
  return items
    .map(({ checked, blocks }, index) => {
      const marker = start === undefined ? '- ' : `${start + index}. `;
      const box = checked === undefined ? '' : `[${checked ? 'x' : ' '}] `;
      const indent = ' '.repeat(marker.length);
      return marker + box + writeMarkdown(blocks).replace(/\n(?!\n)/g, `\n${indent}`);
    })
    .join('\n');
}

function writeTable({ header, rows }: Table): string {
  const cellsOf = (row: Cell[]) => row.map(({ children }) => writeInlines(children, 'cell'));
  return [cellsOf(header), header.map(({ align }) => COLUMN_RULES[align]), ...rows.map(cellsOf)]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}
