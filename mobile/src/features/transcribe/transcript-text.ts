import type { Segment } from '@multitool/contract';
import { wordsOf } from '../../jobs/tools/transcript.ts';

export interface Wording {
  time: (seconds: number) => string;
  speaker: (number: number) => string;
}

const nameOf = ({ speaker }: Pick<Segment, 'speaker'>, wording: Wording) =>
  speaker === null ? '' : `${wording.speaker(speaker)}: `;

export function timestampedText(lines: Segment[], wording: Wording): string {
  return lines
    .map((line) => `[${wording.time(line.start)}] ${nameOf(line, wording)}${line.text}\n`)
    .join('');
}

/** A paragraph for each turn, with no times: what a document or a deck is written from. */
export function notesText(lines: Segment[], wording: Wording): string {
  const turns: { speaker: Segment['speaker']; lines: Segment[] }[] = [];
  for (const line of lines) {
    const turn = turns.at(-1);
    if (turn?.speaker === line.speaker) turn.lines.push(line);
    else turns.push({ speaker: line.speaker, lines: [line] });
  }
  return turns.map((turn) => nameOf(turn, wording) + wordsOf(turn.lines)).join('\n\n');
}

const SHORTEST_CUE_SECONDS = 1;

/** SubRip subtitles. A speaker is named where the voice changes, if there is more than one. */
export function subtitles(lines: Segment[], wording: Wording): string {
  const isDialogue = new Set(lines.map(({ speaker }) => speaker)).size > 1;
  const cues = lines.map((line, index) => {
    const nextStart = lines[index + 1]?.start ?? Infinity;
    const end = Math.max(line.end, Math.min(line.start + SHORTEST_CUE_SECONDS, nextStart));
    const isNamed = isDialogue && line.speaker !== lines[index - 1]?.speaker;
    const words = (isNamed ? nameOf(line, wording) : '') + line.text;
    return `${index + 1}\n${cueTime(line.start)} --> ${cueTime(end)}\n${inert(words)}\n\n`;
  });
  return cues.join('');
}

function cueTime(seconds: number): string {
  return new Date(Math.round(seconds * 1000)).toISOString().slice(11, 23).replace('.', ',');
}

/** SubRip has no escapes, so an invisible joiner keeps a player from reading a tag. */
const inert = (words: string) => words.replace(/[<{]/g, '$&\u2060');
