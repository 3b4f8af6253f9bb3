import type { Block, Inline } from './tree.ts';

const STRANDED_PUNCTUATION = /^\s*(?:[.,](?!\S)|[。、])?\s*/;

/** A displayed formula stands on its own, so it divides the paragraph that it was written in. */
export function paragraphsFrom(inlines: Inline[]): Block[] {
  const blocks: Block[] = [];
  let paragraph: Inline[] = [];
  for (const inline of inlines) {
    const followsFormula = blocks.length > 0 && paragraph.length === 0;
    if (inline.type === 'maths' && inline.display) {
      blocks.push(...trimmed(paragraph), { type: 'maths', tex: inline.tex });
      paragraph = [];
    } else if (inline.type === 'text' && followsFormula) {
      paragraph.push({ type: 'text', text: inline.text.replace(STRANDED_PUNCTUATION, '') });
    } else {
      paragraph.push(inline);
    }
  }
  return blocks.concat(trimmed(paragraph));
}

function trimmed(inlines: Inline[]): Block[] {
  const shows = (inline: Inline) =>
    inline.type === 'text' ? inline.text.trim() !== '' : inline.type !== 'break';
  const children = inlines.slice(inlines.findIndex(shows), inlines.findLastIndex(shows) + 1);
  return children.length > 0 ? [{ type: 'paragraph', children }] : [];
}
