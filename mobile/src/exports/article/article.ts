import type { Citation, Direction } from '@multitool/contract';
import {
  directionOfBlocks,
  isSafeLink,
  parseMarkdown,
  siteOfSource,
  writeMarkdown,
  type Block,
  type Inline,
  type List,
  type ListItem,
} from '@multitool/contract/markdown';
import { printable } from '../printable.ts';

/** A document, or a research report with its sources. */
export interface Article {
  /** Names the file. The page shows only the headings that the text has, as a letter has none. */
  title: string;
  /** Markdown. */
  text: string;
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

const text = (words: string): Inline => ({ type: 'text', text: printable(words) });

function sourceItem({ title, url }: Citation): ListItem {
  const site = siteOfSource({ title, url });
  const name = title.trim() || site;
  const link: Inline = { type: 'link', url, children: [text(name)] };
  const children = name === site ? [link] : [link, text(` · ${site}`)];
  return { blocks: [{ type: 'paragraph', children }] };
}

/** A gap in the numbers starts a new list, so that each source keeps the number of its marks. */
function sourceLists(citations: readonly Citation[]): List[] {
  const lists: List[] = [];
  for (const [position, citation] of citations.entries()) {
    const followsOn = citations[position - 1]?.index === citation.index - 1;
    if (!followsOn) lists.push({ type: 'list', start: citation.index, items: [] });
    lists.at(-1)?.items.push(sourceItem(citation));
  }
  return lists;
}

function sourcesSection({ sources }: Article): Block[] {
  const citations = sources?.citations.filter(({ url }) => isSafeLink(url)) ?? [];
  if (!sources || citations.length === 0) return [];
  return [
    { type: 'heading', level: 2, children: [text(sources.heading)] },
    ...sourceLists(citations),
  ];
}

/** What every format of an article shows: its text, then its sources. */
export function contentOf(article: Article): { blocks: Block[]; direction: Direction } {
  const body = parseMarkdown(printable(article.text), article.sources?.citations);
  return { blocks: [...body, ...sourcesSection(article)], direction: directionOfBlocks(body) };
}

/** Written afresh from the tree, so that no viewer of the file finds HTML or an image to load. */
export function articleMarkdown(article: Article): string {
  return `${writeMarkdown(contentOf(article).blocks)}\n`;
}
