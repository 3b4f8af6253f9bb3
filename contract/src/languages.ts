import * as z from 'zod';

export const LANGUAGES = [
  'en',
  'fr',
  'es',
  'de',
  'pt',
  'ja',
  'ko',
  'ar',
  'hi',
  'id',
  'tr',
] as const;

export const Language = z.enum(LANGUAGES);
export type Language = z.infer<typeof Language>;

export const LANGUAGE_NAMES: Record<Language, { english: string; own: string }> = {
  en: { english: 'English', own: 'English' },
  fr: { english: 'French', own: 'Français' },
  es: { english: 'Spanish', own: 'Español' },
  de: { english: 'German', own: 'Deutsch' },
  pt: { english: 'Portuguese', own: 'Português' },
  ja: { english: 'Japanese', own: '日本語' },
  ko: { english: 'Korean', own: '한국어' },
  ar: { english: 'Arabic', own: 'العربية' },
  hi: { english: 'Hindi', own: 'हिन्दी' },
  id: { english: 'Indonesian', own: 'Bahasa Indonesia' },
  tr: { english: 'Turkish', own: 'Türkçe' },
};

export const LocaleTag = z.string().regex(/^[A-Za-z]{2,8}([-_][\w#@=-]{1,60})?$/);

/** The language of a tag such as `pt-BR` or `ar_EG`, if it is one of ours. */
export function languageOf(localeTag: string): Language | undefined {
  const [code] = localeTag.toLowerCase().split(/[-_]/);
  // Android still reports Indonesian by its withdrawn code.
  if (code === 'in') return 'id';
  return LANGUAGES.find((language) => language === code);
}
