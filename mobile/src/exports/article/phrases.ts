import type { Direction } from '@multitool/contract';
import type { Inline } from '@multitool/contract/markdown';
import bidiFactory from 'bidi-js';

/** A stretch of text that runs in one direction. */
interface Phrase {
  text: string;
  rightToLeft: boolean;
}

/** Unicode's stand-in for a thing inside a text, which has no direction. */
const OBJECT = '\uFFFC';

const bidi = bidiFactory();

function leavesOf(inlines: Inline[]): Inline[] {
  return inlines.flatMap((inline) => ('children' in inline ? leavesOf(inline.children) : inline));
}

function textOf(leaf: Inline): string {
  if (leaf.type === 'text') return leaf.text;
  if (leaf.type === 'citation') return `[${leaf.citation.index}]`;
  return leaf.type === 'break' ? '\n' : OBJECT;
}

/** For each position in a paragraph, whether it belongs to a right-to-left phrase. */
function rightToLeftPositions(text: string, direction: Direction): boolean[] {
  let afterRightToLeftWord = direction === 'rtl';
  return Array.from(bidi.getEmbeddingLevels(text, direction).levels, (level, position) => {
    const rightToLeft = level % 2 === 1;
    if (/\p{L}/u.test(text.charAt(position))) afterRightToLeftWord = rightToLeft;
    // A number's digits run left to right, but the number is part of the phrase around it.
    return rightToLeft || (level > 0 && afterRightToLeftWord);
  });
}

/** The phrases of each piece of a paragraph. A name or a bracket can span several pieces. */
export function phrasesOf(paragraph: Inline[], direction: Direction): Map<Inline, Phrase[]> {
  const leaves = leavesOf(paragraph);
  const positions = rightToLeftPositions(leaves.map(textOf).join(''), direction);
  const phrasesOfLeaves = new Map<Inline, Phrase[]>();
  let position = 0;
  for (const leaf of leaves) {
    const phrases: Phrase[] = [];
    for (const character of textOf(leaf)) {
      const rightToLeft = positions[position] === true;
      const last = phrases.at(-1);
      if (last?.rightToLeft === rightToLeft) last.text += character;
      else phrases.push({ text: character, rightToLeft });
      position += character.length;
    }
    phrasesOfLeaves.set(leaf, phrases);
  }
  return phrasesOfLeaves;
}
