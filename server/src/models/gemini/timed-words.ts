import type { GoogleGenAIInteraction, Interactions } from '@google/genai';
import { AppError } from '../../errors.ts';
import type { Word } from '../speech-models.ts';

/** How far ahead a word is looked for, so that one that is spelt otherwise cannot skip a page. */
const SEARCH_LENGTH = 80;
/** What belongs to the word after it: an opening bracket or quote, or a sign such as ¿ or $. */
const OPENING = /(?<=\s)\S*$|[\p{Ps}\p{Pi}]*$/u;
const LETTER = /[\p{L}\p{N}]/u;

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
  const timed = annotations.filter((annotation) => annotation.type === 'word_info');
  const found = [];
  let cursor = 0;
  for (const [position, { text: spelling = '', ...word }] of timed.entries()) {
    const ahead = text.slice(cursor, cursor + SEARCH_LENGTH + spelling.length);
    const distance = distanceTo(spelling, ahead, timed[position + 1]?.text);
    if (distance === undefined) continue;

    const start = parseFloat(word.start_offset ?? '0s');
    const end = word.end_offset ? parseFloat(word.end_offset) : start;
    const index = cursor === 0 ? 0 : cursor + ahead.slice(0, distance).search(OPENING);
    found.push({ index, start, end, label: word.speaker });
    cursor += distance + spelling.length;
  }
  if (found.length === 0 && text.trim() !== '') {
    throw new AppError('failed', 'The transcript came without timestamps');
  }

  return found.map(({ index, ...word }, position, all) => {
    const next = all[position + 1];
    return { ...word, text: next ? text.slice(index, next.index) : `${text.slice(index)} ` };
  });
}

/** A word that lies past other words may be a later use of it, unless the next one follows it. */
function distanceTo(word: string, text: string, next = ''): number | undefined {
  const distance = text.indexOf(word);
  if (word === '' || distance === -1) return undefined;
  const isInPlace = opens(text, word) || opens(text.slice(distance + word.length), next);
  return isInPlace ? distance : undefined;
}

/** Whether only spaces and punctuation come before a word. */
function opens(text: string, word: string): boolean {
  return text.includes(word) && !LETTER.test(text.slice(0, text.indexOf(word)));
}
