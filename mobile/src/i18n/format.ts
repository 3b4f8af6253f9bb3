import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { requiredContext } from '../ui/required-context.ts';

export type Format = ReturnType<typeof createFormat>;

export const [FormatContext, useFormat] = requiredContext<Format>('Formatting');

/** `uses24hourClock` is the phone's setting, or null to follow the language. */
export function createFormat(localeTag: string, locale: Locale, uses24hourClock: boolean | null) {
  const numbers = new Intl.NumberFormat(localeTag);
  const number = (value: number) => numbers.format(value);
  // date-fns writes Western digits, also where the numbers around them are not.
  const ownDigits = (text: string) => text.replace(/\d/g, (digit) => number(Number(digit)));
  const written = (iso: string, pattern: string) => ownDigits(format(iso, pattern, { locale }));
  const timePattern = uses24hourClock ? 'HH:mm' : 'p';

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
