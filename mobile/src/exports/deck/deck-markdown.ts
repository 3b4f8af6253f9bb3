import type { Deck, Slide } from '@multitool/contract';
import { writeMarkdown, type Block } from '@multitool/contract/markdown';
import { printable } from '../printable.ts';
import { oneLine } from './layout.ts';

const paragraphsOf = (texts: string[]): Block[] =>
  texts
    .map(oneLine)
    .filter(Boolean)
    .map((text) => ({ type: 'paragraph', children: [{ type: 'text', text }] }));

function slideBlocks(slide: Slide, index: number): Block[] {
  const isCover = index === 0;
  const title = oneLine(slide.title);
  const bullets = paragraphsOf(slide.bullets);
  const notes = paragraphsOf(printable(slide.notes).split('\n'));

  const blocks: Block[] = isCover ? [] : [{ type: 'rule' }];
  blocks.push({
    type: 'heading',
    level: isCover ? 1 : 2,
    children: [{ type: 'text', text: title }],
  });
  if (isCover || bullets.length === 0) blocks.push(...bullets);
  else blocks.push({ type: 'list', items: bullets.map((bullet) => ({ blocks: [bullet] })) });
  if (notes.length > 0) blocks.push({ type: 'quote', blocks: notes });
  return blocks;
}

/** A section for each slide, with its speaker notes as a quotation. */
export function deckMarkdown(deck: Deck): string {
  return `${writeMarkdown(deck.slides.flatMap(slideBlocks))}\n`;
}
