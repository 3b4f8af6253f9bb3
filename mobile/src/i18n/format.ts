import type { Language } from '@multitool/contract';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { requiredContext } from '../ui/required-context.ts';
import type { AppLocale } from './locale.ts';

export type Format = ReturnType<typeof createFormat>;

export const [FormatContext, useFormat] = requiredContext<Format>('Formatting');

const USUAL_CLOCK = { twelve: 'h:mm a', twentyFour: 'HH:mm' };

// date-fns knows one clock for each language, but the phone may be set to either.
const CLOCKS: Partial<Record<Language, typeof USUAL_CLOCK>> = {
  ja: { twelve: 'aK:mm', twentyFour: 'H:mm' },
  ko: { twelve: 'a h:mm', twentyFour: 'HH:mm' },
  id: { twelve: 'h.mm a', twentyFour: 'HH.mm' },
  tr: { twelve: 'a h:mm', twentyFour: 'HH:mm' },
};

function timePatternOf(language: Language, uses24hourClock: boolean | null): string {
  if (uses24hourClock === null) return 'p';
  const { twelve, twentyFour } = CLOCKS[language] ?? USUAL_CLOCK;
  return uses24hourClock ? twentyFour : twelve;
}

/** `uses24hourClock` is the phone's setting, or null to follow the language. */
export function createFormat(
  { language, tag }: AppLocale,
  locale: Locale,
  uses24hourClock: boolean | null,
) {
  const numbers = new Intl.NumberFormat(tag);
  const number = (value: number) => numbers.format(value);
  // date-fns writes Western digits, also where the numbers around them are not.
  const ownDigits = (text: string) => text.replace(/\d/g, (digit) => number(Number(digit)));
  const written = (iso: string, pattern: string) => ownDigits(format(iso, pattern, { locale }));
  const timePattern = timePatternOf(language, uses24hourClock);

  return {
    number,
    date: (iso: string) => written(iso, 'PP'),
    time: (iso: string) => written(iso, timePattern),
    dateAndTime: (iso: string) => written(iso, `PP · ${timePattern}`),
    /** A length of time, such as 0:42 or 1:05:09. */
    duration: (seconds: number) => ownDigits(clockFace(seconds)),
  };
}

function clockFace(seconds: number): string {
  const twoDigits = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${twoDigits(seconds)}`
    : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}:${twoDigits(seconds)}`;
}
