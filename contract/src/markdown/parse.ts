import markdownIt, { type StateBlock, type StateInline } from 'markdown-it';
import cjkFriendlyEmphasis from 'markdown-it-cjk-friendly';
import type { Citation } from '../tools/writing.ts';
import { blocksFrom } from './blocks.ts';
import { linkRules } from './link-rules.ts';
import { isSafeLink } from './links.ts';
import { mathsRules } from './maths-rules.ts';
import type { Block } from './tree.ts';

// An address that the model wrote after the mark gives way to the source that was retrieved.
const CITATION_MARK = /\[(\d{1,3})\](\(https?:[^\s()]*\))?/y;
const STAR_INSIDE_WORD = /^[a-z\d)]\*[a-z\d(]$/i;

function citationMark(state: StateInline, silent: boolean): boolean {
  // A silent call is looking for the end of a link's label, where a mark is plain text.
  if (silent || state.linkLevel > 0) return false;
  CITATION_MARK.lastIndex = state.pos;
  const index = CITATION_MARK.exec(state.src)?.[1];
  const { sources } = state.env;
  if (!index || !(sources instanceof Map && sources.has(index))) return false;
  state.push('citation', '', 0).content = index;
  state.pos = CITATION_MARK.lastIndex;
  return true;
}

/**
 * Ends a quote at its first line with no `>`. CommonMark lets a quote run on, but looking ahead for
 * that takes the library quadratic time.
 */
function endOfQuote(state: StateBlock, _line: number, _end: number, silent: boolean): boolean {
  return silent && state.parentType === 'blockquote';
}

/** A lone star inside a word or a sum is meant, as in `Lehrer*innen` and `2*3*4`. */
function starInsideWord(state: StateInline, silent: boolean): boolean {
  if (!STAR_INSIDE_WORD.test(state.src.slice(state.pos - 1, state.pos + 2))) return false;
  if (!silent) state.pending += '*';
  state.pos += 1;
  return true;
}

const parser = markdownIt({ html: false, linkify: true })
  .use(cjkFriendlyEmphasis)
  .use(linkRules)
  .use(mathsRules);
parser.inline.ruler.before('link', 'citation', citationMark);
parser.inline.ruler.before('emphasis', 'star_inside_word', starInsideWord);
parser.block.ruler.push('end_of_quote', endOfQuote, { alt: ['blockquote'] });

/** Reads a model's Markdown. A mark such as `[1]` is a citation only if it has a source. */
export function parseMarkdown(markdown: string, citations: readonly Citation[] = []): Block[] {
  const sources = new Map(
    citations.filter(({ url }) => isSafeLink(url)).map((source) => [String(source.index), source]),
  );
  return blocksFrom(parser.parse(markdown.replace(/^\uFEFF/, ''), { sources }), sources);
}
