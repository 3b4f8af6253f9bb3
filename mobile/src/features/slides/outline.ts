import { cleanText, OutlineSlide, SLIDE_COUNT } from '@multitool/contract';

export const BLANK_SLIDE: OutlineSlide = { title: '', bullets: [] };
export const BLANK_OUTLINE = Array.from({ length: SLIDE_COUNT.min }, () => BLANK_SLIDE);

/** A slide as it is sent, without the empty lines that editing leaves. */
export function tidied({ title, bullets }: OutlineSlide): OutlineSlide {
  return { title: cleanText(title), bullets: bullets.map(cleanText).filter(Boolean) };
}

export function isFaulty(slide: OutlineSlide): boolean {
  return !OutlineSlide.safeParse(tidied(slide)).success;
}

/** The points in a pasted list, without the signs that it came with. */
export function pointsIn(typed: string): string[] {
  const lines = typed.split(/[\r\n]+/);
  if (lines.length === 1) return lines;
  return lines.map((line) => line.replace(/^\s*[-*•]\s+/, '').trim()).filter(Boolean);
}
