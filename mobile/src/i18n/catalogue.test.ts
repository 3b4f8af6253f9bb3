import { LANGUAGES } from '@multitool/contract';
import { loadLanguage } from './load-language.ts';
import { resolveLocale } from './locale.ts';
import en from './locales/en.ts';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
const MAY_SPELL_OUT_COUNT = /_(zero|one|two)$/;

function entriesOf(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesOf(value, `${prefix}${name}.`),
  );
}

const ENGLISH = new Map(entriesOf(en));

function keysNeededIn(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return [...ENGLISH.keys()].flatMap((key) =>
    PLURAL_FORM.test(key)
      ? pluralCategories.map((form) => key.replace(PLURAL_FORM, `_${form}`))
      : key,
  );
}

function placeholders(key, text) {
  return (text.match(/\{+[^{}]*\}+/g) ?? [])
    .filter((found) => !(MAY_SPELL_OUT_COUNT.test(key) && found === '{{count, number}}'))
    .sort()
    .join(' ');
}

describe.each(LANGUAGES)('the catalogue of %s', (language) => {
  let strings;

  beforeAll(async () => {
    strings = entriesOf((await loadLanguage(resolveLocale(language, []))).catalogue);
  });

  test("has each of English's keys, in each of its own plural forms", () => {
    const keys = new Set(strings.map(([key]) => key));

    expect(keysNeededIn(language).filter((key) => !keys.has(key))).toEqual([]);
  });

  test('has no other keys, except a wording of its own for a count of 0', () => {
    const needed = new Set(keysNeededIn(language));

    expect(strings.filter(([key]) => !needed.has(key.replace(/_zero$/, '_other')))).toEqual([]);
  });

  test("has English's placeholders in every string", () => {
    const differing = strings.filter(([key, text]) => {
      const english = ENGLISH.get(key.replace(PLURAL_FORM, '_other')) ?? '';
      return placeholders(key, text) !== placeholders(key, english);
    });

    expect(differing).toEqual([]);
  });

  test('has no empty string', () => {
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
