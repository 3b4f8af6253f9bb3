export interface Formula {
  tex: string;
  display: boolean;
  /** The position after the closing delimiter. */
  end: number;
}

interface Notation {
  pattern: RegExp;
  display: boolean;
  isMaths: (inside: string, before: string, after: string) => boolean;
}

const TEX_SIGN = /[\\^_=]/;
const ENDS_A_PHRASE = /^[)\],.;:*、。]/;
const AWAITS_MORE = /[\s([,/、，（]$/;
const AMOUNT_THEN_WORDS = /^\d[\d.,]*[kKM]?(\s\(?\p{L}{2}|[\u3000-\uD7AF])/u;
const WORDS_ONLY = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} ,.:'’]*$/u;

function isMathsBetweenDollars(inside: string, before: string, after: string): boolean {
  if (ENDS_A_PHRASE.test(inside)) return false;
  // `$ x = 1 $`, but not the French `8 $ ou 15 $`.
  if (inside.startsWith(' ')) {
    return inside.endsWith(' ') && TEX_SIGN.test(inside) && !/(\d\s|\w)$/.test(before);
  }
  if (AWAITS_MORE.test(inside)) return false;
  // `H$_2$O` and `$n$th` may touch a word, where `US$5` and `$5-$9` may not.
  if (/^([\\^_]|[a-z]$)/i.test(inside)) return true;
  if (/[a-z\d]$/i.test(before) || /^[a-z\d]/i.test(after)) return false;
  return TEX_SIGN.test(inside) || !AMOUNT_THEN_WORDS.test(inside);
}

// Each pattern gives up at the next opening delimiter, so no text is searched twice.
const NOTATIONS: Notation[] = [
  {
    pattern: /\$\$(?!\$)((?:\\[^]|[^\\$`]|\$(?!\$))+)\$\$(?!\$)/y,
    display: true,
    isMaths: (inside) => !ENDS_A_PHRASE.test(inside),
  },
  { pattern: /\$((?:\\.|[^\\$`\n])+)\$/y, display: false, isMaths: isMathsBetweenDollars },
  { pattern: /\\\(((?:\\[^()]|[^\\`])+)\\\)/y, display: false, isMaths: () => true },
  {
    pattern: /\\\[((?:\\[^[\]]|[^\\`])+)\\\]/y,
    display: true,
    // Markdown escapes plain brackets the same way: `\[Your name\]`.
    isMaths: (inside) => !WORDS_ONLY.test(inside),
  },
];

/** A model's `20%` means per cent, where TeX would take the rest of the formula for a comment. */
export function tidyTex(tex: string): string {
  return tex
    .replace(/(\d)%/g, '$1\\%')
    .trim()
    .replace(/(?<!\\)\\$/, '');
}

/** The formula that opens at a position, unless the signs there are prices or plain brackets. */
export function formulaAt(text: string, start: number): Formula | undefined {
  for (const { pattern, display, isMaths } of NOTATIONS) {
    pattern.lastIndex = start;
    const inside = pattern.exec(text)?.[1];
    if (!inside?.trim()) continue;
    const end = pattern.lastIndex;
    if (isMaths(inside, text.substring(start - 2, start), text.charAt(end))) {
      return { tex: tidyTex(inside), display, end };
    }
  }
  return undefined;
}
