import type { Segment } from '@multitool/contract';
import type { Word } from '../models/speech-models.ts';

const PAUSE_SECONDS = 1.5;
/** The longer a line has run, the weaker the place where it may end. */
const LINE_ENDS = [
  { afterSeconds: 2.5, at: /\p{Sentence_Terminal}[\p{Pe}\p{Pf}"']*\s*$/u },
  { afterSeconds: 7, at: /[,;:،؛、，]\s*$/u },
  { afterSeconds: 12, at: /$/ },
];

/** Groups words into lines short enough to read at a glance, and to serve as subtitles. */
export function segmentsOf(words: Word[]): Segment[] {
  const lines: Segment[] = [];
  for (const word of words) {
    const line = lines.at(-1);
    if (!line || endsBefore(line, word)) {
      lines.push({ ...word });
    } else {
      line.text += word.text;
      line.end = word.end;
    }
  }
  return lines.map(({ start, end, speaker, text }) => ({
    start: rounded(start),
    end: rounded(end),
    speaker,
    text: text.replace(/\s+/g, ' ').trim(),
  }));
}

function endsBefore(line: Segment, next: Word): boolean {
  if (next.speaker !== line.speaker || next.start - line.end >= PAUSE_SECONDS) return true;
  const seconds = line.end - line.start;
  return LINE_ENDS.some(({ afterSeconds, at }) => seconds >= afterSeconds && at.test(line.text));
}

const rounded = (seconds: number) => Number(seconds.toFixed(3));
