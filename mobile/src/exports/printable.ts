// XML forbids these, and Office refuses a whole file over one of them.
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

/** Drops the control characters that pasted text can carry. Those that end a line become one. */
export function printable(text: string): string {
  return text.replace(/\r\n|[\r\v\f]/g, '\n').replace(UNPRINTABLE, '');
}
