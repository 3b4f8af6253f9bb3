import { firstCharacters } from '@multitool/contract';

// File systems allow 255 bytes, and a character can take four.
const MAX_CHARACTERS = 60;
// Signs that a file system or a file URL reads, and direction controls, which can disguise a name.
const UNSAFE = /[/\\:*?"<>|#%[\]{}^`\p{Cc}\u200E\u200F\u202A-\u202E\u2066-\u2069]|\.{2,}/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name that is safe on every system and keeps the title's own script. Empty if nothing is left. */
export function safeFileName(title: string): string {
  const words = title.normalize('NFC').replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  return firstCharacters(words.replace(/^[ .]+/, ''), MAX_CHARACTERS)
    .replace(/[ .]+$/, '')
    .replace(WINDOWS_DEVICE, '$1_');
}
