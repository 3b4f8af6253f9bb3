import type { GoogleGenAIInteraction, Interactions } from '@google/genai';
import { AppError } from '../../errors.ts';
import type { Word } from '../speech-models.ts';

/** How far ahead a word is looked for, so that one that is spelt otherwise cannot skip a page. */
const SEARCH_LENGTH = 80;
/** What belongs to the word after it: an opening bracket or quote, or a sign such as ¿ or $. */
const OPENING = /(?<=\s)\S*$|[\p{Ps}\p{Pi}]*$/u;

export function timedWords({ steps }: GoogleGenAIInteraction): Word[] {
  const words = steps
    .flatMap((step) => (step.type === 'model_output' ? (step.content ?? []) : []))
    .flatMap((content) => (content.type === 'text' ? wordsIn(content) : []));
  const labels = [...new Set(words.map(({ label }) => label))].filter(Boolean);
  return words.map(({ label, ...word }) => ({
    ...word,
    speaker: label ? labels.indexOf(label) + 1 : null,
  }));
}

/** Cuts the text at its timed words. Only the text shows where a script puts spaces. */
function wordsIn({ text, annotations = [] }: Interactions.TextContent) {
  const found = [];
  let cursor = 0;
  for (const word of annotations) {
    if (word.type !== 'word_info' || !word.text) continue;
    const ahead = text.slice(cursor, cursor + SEARCH_LENGTH + word.text.length);
    const distance = ahead.indexOf(word.text);
    if (distance === -1) continue;

    const start = parseFloat(word.start_offset ?? '0s');
    const end = word.end_offset ? parseFloat(word.end_offset) : start;
    const index = cursor === 0 ? 0 : cursor + ahead.slice(0, distance).search(OPENING);
    found.push({ index, start, end, label: word.speaker });
    cursor += distance + word.text.length;
  }
  if (found.length === 0 && text.trim() !== '') {
    throw new AppError('failed', 'The transcript came without timestamps');
  }

  return found.map(({ index, ...word }, position, all) => {
    const next = all[position + 1];
    return { ...word, text: next ? text.slice(index, next.index) : `${text.slice(index)} ` };
  });
}
