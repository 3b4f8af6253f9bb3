import { languageOf, type Direction, type Language } from '@multitool/contract';

export type LanguageChoice = Language | 'system';

export interface SystemLocale {
  languageTag: string;
  regionCode: string | null;
}

export interface AppLocale {
  language: Language;
  /** The language with the phone's region for it, which decides how numbers are written. */
  tag: string;
  direction: Direction;
}

/** `systemLocales` is the phone's list of languages, most preferred first. */
export function resolveLocale(choice: LanguageChoice, systemLocales: SystemLocale[]): AppLocale {
  const spoken = systemLocales.map(({ languageTag, regionCode }) => ({
    language: languageOf(languageTag),
    regionCode,
  }));
  const language =
    choice === 'system' ? (spoken.find((entry) => entry.language)?.language ?? 'en') : choice;
  const region = spoken.find((entry) => entry.language === language)?.regionCode;
  return {
    language,
    tag: region ? `${language}-${region}` : language,
    direction: language === 'ar' ? 'rtl' : 'ltr',
  };
}
