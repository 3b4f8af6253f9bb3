import { directionOf, type Citation, type Direction } from '@multitool/contract';
import {
  directionOfBlocks,
  isSafeLink,
  parseMarkdown,
  siteOfSource,
  writeMarkdown,
  type Block,
  type Inline,
  type ListItem,
} from '@multitool/contract/markdown';
import { printable } from '../printable.ts';

/** A document, or a research report with its sources. */
export interface Article {
  /** Names the file. The page shows only the headings that the text has, as a letter has none. */
  title: string;
  /** Markdown. */
  text: string;
  /** The citations are in the order of their numbers, from 1. */
  sources?: { heading: string; citations: readonly Citation[] };
}

/** A sheet of paper, in points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'VE', 'PH'];

export function paperFor(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? '')
    ? { width: 612, height: 792, margin: 64 }
    : { width: 595, height: 842, margin: 64 };
}

interface Part {
  block: Block;
  direction: Direction;
}

const text = (words: string): Inline => ({ type: 'text', text: printable(words) });

function sourceItem({ title, url }: Citation): ListItem {
  const site = siteOfSource({ title, url });
  const name = text(title);
  const link: Inline = isSafeLink(url) ? { type: 'link', url, children: [name] } : name;
  const children = title === site ? [link] : [link, text(` · ${site}`)];
  return { blocks: [{ type: 'paragraph', children }] };
}

/** The list takes its heading's direction, since sources go by the Latin names of their sites. */
function sourcesSection({ sources }: Article): Part[] {
  if (!sources) return [];
  const direction = directionOf(sources.heading);
  return [
    { direction, block: { type: 'heading', level: 2, children: [text(sources.heading)] } },
    { direction, block: { type: 'list', start: 1, items: sources.citations.map(sourceItem) } },
  ];
}

/** What every format of an article shows: its text, then its sources. */
export function contentOf(article: Article): { parts: Part[]; direction: Direction } {
  const blocks = parseMarkdown(printable(article.text), article.sources?.citations);
  const direction = directionOfBlocks(blocks);
  const body = blocks.map((block) => ({ block, direction: directionOfBlocks([block], direction) }));
  return { parts: [...body, ...sourcesSection(article)], direction };
}

/** Written afresh from the tree, so that no viewer of the file finds HTML or an image to load. */
export function articleMarkdown(article: Article): string {
  return `${writeMarkdown(contentOf(article).parts.map(({ block }) => block))}\n`;
}
