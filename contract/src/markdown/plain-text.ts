import { directionOf, type Direction } from '../direction.ts';
import { siteOf } from './links.ts';
import { parseMarkdown } from './parse.ts';
import { readableMaths } from './readable-maths.ts';
import type { Block, Inline } from './tree.ts';

/** How to put into words whatever is not plain prose. */
interface Reading {
  text: (text: string) => string;
  inlineCode: (code: string) => string;
  codeBlock: (code: string) => string;
  maths: (tex: string) => string;
}

const kept = (text: string) => text;
const skipped = () => '';
const withoutCitationMarks = (text: string) => text.replace(/\p{Zs}?\[[1-9]\d{0,2}\]/gu, '');
const withShortAddresses = (text: string) =>
  text.replace(/https?:\/\/\S+/g, (url) => siteOf(url) ?? url);

const WRITTEN: Reading = {
  text: withoutCitationMarks,
  inlineCode: kept,
  codeBlock: kept,
  maths: readableMaths,
};
const SPOKEN: Reading = {
  ...WRITTEN,
  text: (text) => withShortAddresses(withoutCitationMarks(text)),
  codeBlock: skipped,
};
const PROSE_ONLY: Reading = { text: kept, inlineCode: skipped, codeBlock: skipped, maths: skipped };

function readInlines(inlines: Inline[], reading: Reading): string {
  return inlines.map((inline) => readInline(inline, reading)).join('');
}

function readInline(inline: Inline, reading: Reading): string {
  switch (inline.type) {
    case 'text':
      return reading.text(inline.text);
    case 'code':
      return reading.inlineCode(inline.text);
    case 'maths':
      return reading.maths(inline.tex);
    case 'break':
      return '\n';
    case 'citation':
      return '';
    default:
      return readInlines(inline.children, reading);
  }
}

function readBlocks(blocks: Block[], reading: Reading): string {
  return blocks
    .map((block) => readBlock(block, reading).trim())
    .filter(Boolean)
    .join('\n');
}

function readBlock(block: Block, reading: Reading): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return readInlines(block.children, reading);
    case 'code':
      return reading.codeBlock(block.text);
    case 'maths':
      return reading.maths(block.tex);
    case 'quote':
      return readBlocks(block.blocks, reading);
    case 'rule':
      return '';
    case 'list': {
      const { start, items } = block;
      const number = (index: number) => (start === undefined ? '' : `${start + index}. `);
      return items.map((item, i) => number(i) + readBlocks(item.blocks, reading)).join('\n');
    }
    case 'table':
      return [block.header, ...block.rows]
        .map((row) => row.map((cell) => readInlines(cell.children, reading)))
        .map((cells) => cells.filter(Boolean).join(', '))
        .join('\n');
  }
}

/** The words without the markup, a line for each paragraph, item and row. */
export function plainText(markdown: string): string {
  return readBlocks(parseMarkdown(markdown), WRITTEN);
}

/** What read-aloud says and is priced on. It is empty for a text that is only a block of code. */
export function spokenText(markdown: string): string {
  return readBlocks(parseMarkdown(markdown), SPOKEN);
}

/** The words of the first heading. */
export function titleOf(markdown: string): string | undefined {
  const heading = parseMarkdown(markdown).find((block) => block.type === 'heading');
  return (heading && readBlocks([heading], WRITTEN)) || undefined;
}

/** The direction of some blocks' prose. Code and formulas, which are always Latin, have no say. */
export function directionOfBlocks(blocks: Block[], surroundings?: Direction): Direction {
  return directionOf(readBlocks(blocks, PROSE_ONLY), surroundings);
}

export function directionOfInlines(inlines: Inline[], surroundings: Direction): Direction {
  return directionOf(readInlines(inlines, PROSE_ONLY), surroundings);
}

export function textOfInlines(inlines: Inline[]): string {
  return readInlines(inlines, WRITTEN);
}
