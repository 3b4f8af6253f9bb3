import type { Citation } from '@multitool/contract';
import type { SearchReply, Source, Support } from '../models/search-model.ts';

interface Span {
  start: number;
  end: number;
}

/** A stretch of text, often empty, that gives way to the marks of some sources. */
type Mark = Span & { sources: Source[] };

const FENCED_CODE = /(?<fence>`{3,}|~{3,})[^]*?(?:\k<fence>|$)/;
const INLINE_CODE = /(?<ticks>``?).+?\k<ticks>/;
const FORMULA = /\\\(.*?\\\)|\\\[[^]*?\\\]|\$\$[^]*?\$\$/;
const LINK = /\[(?!\d+\])[^[\]\n]*\]\([^\s)]*\)/;
const LITERAL = new RegExp(
  [FENCED_CODE, INLINE_CODE, FORMULA, LINK].map(({ source }) => source).join('|'),
  'g',
);
const WRITTEN_MARK = / ?\[([1-9]\d{0,2}(?:, ?[1-9]\d{0,2})*)\](?:\(https?:[^\s()]*\))?/g;
const FULL_STOP = /[.。।]/;
const SAME_SENTENCE_END = /^[ .!?。؟।]{0,2}$/;

/** Gives a source its number in a list, adding it if its address is new. */
export function numberIn(citations: Citation[], { title, url }: Source): number {
  const known = citations.find((citation) => citation.url === url);
  if (known) return known.index;
  const index = citations.length + 1;
  citations.push({ index, title, url });
  return index;
}

/**
 * A reply's text with a mark after each supported passage, numbered by `citations`, which grows.
 * The model's own marks count in `numbered`, and one that names no source there is dropped.
 */
export function withMarks(
  { text, supports }: Pick<SearchReply, 'text' | 'supports'>,
  numbered: readonly (Source | null)[],
  citations: Citation[],
): string {
  const literals = [...text.matchAll(LITERAL)].map(spanOf);
  const marks = [
    ...writtenMarks(text, numbered).filter(({ end }) => !around(end, literals)),
    ...supports.flatMap((support) => placedMark(text, support, literals) ?? []),
  ];

  let marked = '';
  let position = 0;
  for (const { start, end, sources } of joinNeighbours(text, marks)) {
    const numbers = [...new Set(sources.map((source) => numberIn(citations, source)))];
    marked += text.slice(position, start);
    // Set apart from a full stop, a mark would seem to open the next sentence.
    const gap = FULL_STOP.test(marked.slice(-1)) ? '' : ' ';
    if (numbers.length > 0) marked += `${gap}[${numbers.sort((a, b) => a - b).join('][')}]`;
    position = end;
  }
  return marked + text.slice(position);
}

function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

function around(position: number, spans: Span[]): Span | undefined {
  return spans.find(({ start, end }) => start < position && position <= end);
}

function writtenMarks(text: string, numbered: readonly (Source | null)[]): Mark[] {
  return [...text.matchAll(WRITTEN_MARK)].flatMap((match) => {
    const numbers = (match[1] ?? '').split(',').map(Number);
    const sources = numbers.flatMap((number) => numbered[number - 1] ?? []);
    const isListOfFigures = numbers.length > 1 && sources.length < numbers.length;
    return isListOfFigures ? [] : { ...spanOf(match), sources };
  });
}

function placedMark(text: string, { end, sources }: Support, literals: Span[]): Mark | null {
  // After a row's last bar, a mark would fall outside its table.
  const passageEnd = text.slice(0, end).trimEnd().replace(/\|$/, '').trimEnd().length;
  const literal = around(passageEnd, literals);
  // Anything after a closing fence would keep the block open.
  if (literal && FENCED_CODE.test(text.slice(literal.start, literal.end))) return null;
  const place = literal?.end ?? passageEnd;
  return { start: place, end: place, sources };
}

/** The model and the provider may both mark a sentence, on either side of its full stop. */
function joinNeighbours(text: string, marks: Mark[]): Mark[] {
  const joined: Mark[] = [];
  for (const mark of marks.toSorted((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && SAME_SENTENCE_END.test(text.slice(last.end, mark.start))) {
      const end = Math.max(last.end, mark.end);
      joined.push({ start: mark.start, end, sources: [...last.sources, ...mark.sources] });
      last.sources = [];
    } else {
      joined.push(mark);
    }
  }
  return joined;
}
