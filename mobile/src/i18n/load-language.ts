import type { Language } from '@multitool/contract';
import type { Locale } from 'date-fns';
import type { Catalogue } from './catalogue.ts';

type Loader = () => Promise<[{ default: Catalogue }, Locale, unknown]>;

// Each language's words, dates and plural rules. Only the one in use is ever evaluated.
const LOADERS: Partial<Record<Language, Loader>> & { en: Loader } = {
  en: () =>
    Promise.all([
      import('./locales/en.ts'),
      import('date-fns/locale/en-US').then(({ enUS }) => enUS),
      import('@formatjs/intl-pluralrules/locale-data/en.js'),
    ]),
  de: () =>
    Promise.all([
      import('./locales/de.ts'),
      import('date-fns/locale/de').then(({ de }) => de),
      import('@formatjs/intl-pluralrules/locale-data/de.js'),
    ]),
  ar: () =>
    Promise.all([
      import('./locales/ar.ts'),
      import('date-fns/locale/ar').then(({ ar }) => ar),
      import('@formatjs/intl-pluralrules/locale-data/ar.js'),
    ]),
};

export async function loadLanguage(language: Language) {
  const [{ default: catalogue }, dateLocale] = await (LOADERS[language] ?? LOADERS.en)(); // UNBUILT
  return { catalogue, dateLocale };
}
