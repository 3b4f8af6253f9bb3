// Hermes has no plural rules of its own.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import { createInstance, type i18n } from 'i18next';
import { createFormat, type Format } from './format.ts';
import { loadLanguage } from './load-language.ts';
import type { AppLocale } from './locale.ts';

export interface OpenLanguage {
  i18n: i18n;
  format: Format;
}

export async function openLanguage(
  locale: AppLocale,
  uses24hourClock: boolean | null,
): Promise<OpenLanguage> {
  const { catalogue, dateLocale } = await loadLanguage(locale);
  const format = createFormat(locale, dateLocale, uses24hourClock);
  const i18n = createInstance();
  await i18n.init({
    lng: locale.tag,
    fallbackLng: locale.language,
    resources: { [locale.language]: { translation: catalogue } },
    // React Native draws text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  // For a string with two numbers, i18next would build a new native formatter at each change.
  i18n.services.formatter?.add('number', format.number);
  return { i18n, format };
}
