interface Script {
  letters: RegExp;
  language: string;
}

const SCRIPTS: Script[] = [
  { letters: /[\u0600-\u06FF]/g, language: 'ar-SA' },
  { letters: /[\u0900-\u097F]/g, language: 'hi-IN' },
  { letters: /[\uAC00-\uD7AF]/g, language: 'ko-KR' },
  { letters: /[\u3040-\u30FF\u4E00-\u9FFF]/g, language: 'ja-JP' },
];

/**
 * The language of the non-Latin script that a text uses most, if it uses one. Readers choose fonts
 * and line breaks by it: without it, Japanese is drawn with Chinese shapes.
 */
export function nonLatinLanguageOf(text: string): string | undefined {
  const counts = SCRIPTS.map(({ letters }) => text.match(letters)?.length ?? 0);
  const most = Math.max(...counts);
  return most > 0 ? SCRIPTS[counts.indexOf(most)]?.language : undefined;
}
