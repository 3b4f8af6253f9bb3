import type { Language } from '@multitool/contract';
import type { Locale } from 'date-fns';
import type { Catalogue } from './catalogue.ts';
import type { AppLocale } from './locale.ts';

type Loader = (tag: string) => Promise<[{ default: Catalogue }, Locale, unknown]>;

const MONTH_FIRST = ['en', 'en-US', 'en-CA', 'en-PH'];

// Each language's words, dates and plural rules. Only the one in use is ever evaluated.
const LOADERS: Record<Language, Loader> = {
  en: (tag) =>
    Promise.all([
      import('./locales/en.ts'),
      MONTH_FIRST.includes(tag)
        ? import('date-fns/locale/en-US').then(({ enUS }) => enUS)
        : import('date-fns/locale/en-GB').then(({ enGB }) => enGB),
      import('@formatjs/intl-pluralrules/locale-data/en.js'),
    ]),
  fr: () =>
    Promise.all([
      import('./locales/fr.ts'),
      import('date-fns/locale/fr').then(({ fr }) => fr),
      import('@formatjs/intl-pluralrules/locale-data/fr.js'),
    ]),
  es: () =>
    Promise.all([
      import('./locales/es.ts'),
      import('date-fns/locale/es').then(({ es }) => es),
      import('@formatjs/intl-pluralrules/locale-data/es.js'),
    ]),
  de: () =>
    Promise.all([
      import('./locales/de.ts'),
      import('date-fns/locale/de').then(({ de }) => de),
      import('@formatjs/intl-pluralrules/locale-data/de.js'),
    ]),
  pt: (tag) =>
    Promise.all([
      import('./locales/pt.ts'),
      tag === 'pt-PT'
        ? import('date-fns/locale/pt').then(({ pt }) => pt)
        : import('date-fns/locale/pt-BR').then(({ ptBR }) => ptBR),
      import('@formatjs/intl-pluralrules/locale-data/pt.js'),
    ]),
  ja: () =>
    Promise.all([
      import('./locales/ja.ts'),
      import('date-fns/locale/ja').then(({ ja }) => ja),
      import('@formatjs/intl-pluralrules/locale-data/ja.js'),
    ]),
  ko: () =>
    Promise.all([
      import('./locales/ko.ts'),
      import('date-fns/locale/ko').then(({ ko }) => ko),
      import('@formatjs/intl-pluralrules/locale-data/ko.js'),
    ]),
  ar: () =>
    Promise.all([
      import('./locales/ar.ts'),
      // Most regional Arabic locales of date-fns cut the months' names off mid-word.
      import('date-fns/locale/ar').then(({ ar }) => ar),
      import('@formatjs/intl-pluralrules/locale-data/ar.js'),
    ]),
  hi: () =>
    Promise.all([
      import('./locales/hi.ts'),
      import('date-fns/locale/hi').then(({ hi }) => hi),
      import('@formatjs/intl-pluralrules/locale-data/hi.js'),
    ]),
  id: () =>
    Promise.all([
      import('./locales/id.ts'),
      import('date-fns/locale/id').then(({ id }) => id),
      import('@formatjs/intl-pluralrules/locale-data/id.js'),
    ]),
  tr: () =>
    Promise.all([
      import('./locales/tr.ts'),
      import('date-fns/locale/tr').then(({ tr }) => tr),
      import('@formatjs/intl-pluralrules/locale-data/tr.js'),
    ]),
};

export async function loadLanguage({ language, tag }: AppLocale) {
  const [{ default: catalogue }, dateLocale] = await LOADERS[language](tag);
  return { catalogue, dateLocale };
}
