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
  { language, tag }: AppLocale,
  uses24hourClock: boolean | null,
): Promise<OpenLanguage> {
  const { catalogue, dateLocale } = await loadLanguage(language);
  const i18n = createInstance();
  await i18n.init({
    lng: tag,
    fallbackLng: language,
    resources: { [language]: { translation: catalogue } },
    // React Native draws text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  return { i18n, format: createFormat(tag, dateLocale, uses24hourClock) };
}
