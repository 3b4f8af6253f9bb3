import { wordCount, type OutlineSlide } from '@multitool/contract';
import type { TextRequest } from '../../../server/src/models/text-model.ts';
import { lineAt, linesFrom, proseFor, type Prose } from './sample-prose.ts';

const SENTENCES_IN_A_PARAGRAPH = 4;

/** What a model would write for Slides or Document, going by the prompt. Undefined for other tools. */
export function sampleWriting({ instructions, turns, json }: TextRequest): string | undefined {
  const material = turns[0]?.text ?? '';
  if (json?.name === 'outline') {
    const count = Number(/exactly (\d+) slides/.exec(instructions)?.[1]);
    return JSON.stringify({ slides: sampleOutline(count, proseFor(material)) });
  }
  if (json?.name === 'deck') {
    const { outline } = JSON.parse(material) as { outline: OutlineSlide[] };
    return JSON.stringify({ slides: sampleDeck(outline, proseFor(material)) });
  }

  const type = /you write one (essay|report|letter) /.exec(instructions)?.[1];
  return type && sampleSection(type, turns.at(-1)?.text ?? '', proseFor(material));
}

function sampleOutline(count: number, prose: Prose): OutlineSlide[] {
  const body = linesFrom(prose.headings, 0, count - 1).map((title, index) => ({
    title,
    bullets: linesFrom(prose.cues, index, 3),
  }));
  return [{ title: prose.title, bullets: [prose.notice] }, ...body];
}

/** Sample cues become sentences, and whatever the user wrote stays. */
function sampleDeck(outline: OutlineSlide[], { cues, sentences, notice }: Prose) {
  return outline.map(({ title, bullets }, order) => ({
    title,
    bullets: (bullets.length > 0 ? bullets : cues.slice(0, 3)).map((bullet, index) =>
      cues.includes(bullet) ? lineAt(sentences, order + index) : bullet,
    ),
    notes: [notice, ...linesFrom(sentences, order + 3, 3)].join(' '),
  }));
}

function sampleSection(type: string, request: string, prose: Prose): string {
  const asked = /^Write section (\d+) of (\d+)\D+(\d+) words/.exec(request);
  const [number, sections, words] = asked?.slice(1).map(Number) ?? [];
  // The first request is for the plan.
  if (!number || !words) return prose.headings.join('\n');

  const isLetter = type === 'letter';
  const opening = isLetter ? [`**${prose.title}**`, prose.greeting] : [`# ${prose.title}`];
  const before = [
    ...(number === 1 ? [...opening, prose.notice] : []),
    ...(isLetter ? [] : [`## ${lineAt(prose.headings, number - 1)}`]),
  ];
  const after = isLetter && number === sections ? [prose.closing] : [];
  const body = paragraphs(words - wordCount([...before, ...after].join(' ')), number, prose);
  return [...before, body, ...after].join('\n\n');
}

function paragraphs(words: number, start: number, { sentences }: Prose): string {
  let text = '';
  for (let count = 1; wordCount(text) < words; count++) {
    text += lineAt(sentences, start + count) + (count % SENTENCES_IN_A_PARAGRAPH ? ' ' : '\n\n');
  }
  return text.trimEnd();
}
