import { resolveLocale } from './locale.ts';

const phoneIn = (...tags) =>
  tags.map((languageTag) => ({ languageTag, regionCode: languageTag.split('-')[1] }));

test("the system default is the first of the phone's languages that the app has", () => {
  expect(resolveLocale('system', phoneIn('it-IT', 'pt-BR', 'en-US')).tag).toBe('pt-BR');
});

test('a phone with none of the languages gets English', () => {
  expect(resolveLocale('system', phoneIn('he-IL'))).toEqual({
    language: 'en',
    tag: 'en',
    direction: 'ltr',
  });
});

test("a chosen language wins over the phone's", () => {
  expect(resolveLocale('ar', phoneIn('en-US'))).toEqual({
    language: 'ar',
    tag: 'ar',
    direction: 'rtl',
  });
});

test('a chosen language takes the region that the phone has for it', () => {
  expect(resolveLocale('ar', phoneIn('en-US', 'ar-EG')).tag).toBe('ar-EG');
});
