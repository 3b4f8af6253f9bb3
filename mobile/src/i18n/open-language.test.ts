import { resolveLocale } from './locale.ts';
import { openLanguage } from './open-language.ts';

const AFTERNOON = '2027-02-07T14:05:00';
const HERMES_HAS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

function opened(languageTag, uses24hourClock = null) {
  const phone = [{ languageTag, regionCode: languageTag.split('-')[1] }];
  return openLanguage(resolveLocale('system', phone), uses24hourClock);
}

beforeAll(function leaveOnlyWhatHermesHas() {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_HAS.includes(name) && !Intl[name].polyfilled) Reflect.deleteProperty(Intl, name);
  }
});

test.each([
  ['ar-EG', 1, 'نقطة واحدة'],
  ['ar-EG', 2, 'نقطتان'],
  ['ar-EG', 4, '٤ نقاط'],
  ['ar-EG', 30, '٣٠ نقطة'],
  ['ar-MA', 4, '4 نقاط'],
  ['de-DE', 1000, '1.000 Credits'],
  ['fr-FR', 0, '0 crédit'],
  ['es-MX', 1_000_000, '1,000,000 de créditos'],
  ['pt-BR', 0, '0 créditos'],
  ['ja-JP', 1, '1クレジット'],
  ['hi-IN', 100_000, '1,00,000 क्रेडिट'],
])('a count takes the digits and plural form of %s: %d is %s', async (tag, count, words) => {
  const { i18n } = await opened(tag);

  expect(i18n.t('common.credits', { count })).toBe(words);
});

test.each([
  ['en-US', '24%'],
  ['de-DE', '24\u00A0%'],
  ['tr-TR', '%24'],
  ['ar-EG', '٢٤٪'],
])('a percentage in %s is written %s', async (tag, written) => {
  const { i18n } = await opened(tag);

  expect(i18n.t('paywall.save', { percent: 24 })).toContain(written);
});

test.each([
  ['en-US', 'Feb 7, 2027'],
  ['en-GB', '7 Feb 2027'],
  ['en-IN', '7 Feb 2027'],
  ['pt-BR', '7 fev 2027'],
  ['pt-PT', '7 de fev de 2027'],
])('a date follows the region: %s writes %s', async (tag, written) => {
  expect((await opened(tag)).format.date(AFTERNOON)).toBe(written);
});

test("a date uses the same digits as the locale's numbers", async () => {
  expect((await opened('ar-EG')).format.date(AFTERNOON)).toBe('٧ فبراير ٢٠٢٧');
});

test.each([
  ['en-US', '14:05'],
  ['id-ID', '14.05'],
])('a phone in %s with a 24-hour clock shows %s', async (tag, written) => {
  expect((await opened(tag, true)).format.time(AFTERNOON)).toBe(written);
});

test.each([
  ['en-GB', '2:05 PM'],
  ['ja-JP', '午後2:05'],
  ['ko-KR', '오후 2:05'],
  ['ar-EG', '٢:٠٥ م'],
])('a phone in %s with a 12-hour clock shows %s', async (tag, written) => {
  expect((await opened(tag, false)).format.time(AFTERNOON)).toBe(written);
});

test("a phone that names no clock gets its language's", async () => {
  expect((await opened('de-DE')).format.time(AFTERNOON)).toBe('14:05');
});

test.each([
  [42.9, '0:42'],
  [3909, '1:05:09'],
])('%d seconds are written %s', async (seconds, written) => {
  expect((await opened('en-US')).format.duration(seconds)).toBe(written);
});
