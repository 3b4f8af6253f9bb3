import { resolveLocale } from './locale.ts';
import { openLanguage } from './open-language.ts';

const phoneIn = (...tags) =>
  tags.map((languageTag) => ({ languageTag, regionCode: languageTag.split('-')[1] }));
const opened = (tag, uses24hourClock = null) =>
  openLanguage(resolveLocale('system', phoneIn(tag)), uses24hourClock);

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

test.each([
  [1, 'نقطة واحدة'],
  [2, 'نقطتان'],
  [4, '٤ نقاط'],
  [30, '٣٠ نقطة'],
])('%d credits in Egyptian Arabic are %s', async (count, words) => {
  const { i18n } = await opened('ar-EG');

  expect(i18n.t('common.credits', { count })).toBe(words);
});

test("a date uses the same digits as the locale's numbers", async () => {
  const { format } = await opened('ar-EG');

  expect(format.date('2027-02-07T12:00:00')).toBe('٧ فبراير ٢٠٢٧');
});

test("a time follows the phone's 24-hour setting", async () => {
  const { format } = await opened('en-GB', true);

  expect(format.time('2027-02-07T14:05:00')).toBe('14:05');
});

test.each([
  [42.9, '0:42'],
  [3909, '1:05:09'],
])('%d seconds are written %s', async (seconds, written) => {
  expect((await opened('en-US')).format.duration(seconds)).toBe(written);
});
