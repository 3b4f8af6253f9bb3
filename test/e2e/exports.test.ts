import { SLIDE_LIMITS } from '@multitool/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { articleHtml } from '../../mobile/src/exports/article/article-html.ts';
import { paperFor } from '../../mobile/src/exports/article/article.ts';
import { deckHtml, slideHtml } from '../../mobile/src/exports/deck/deck-html.ts';
import { deckOf } from '../../mobile/test/sample-decks.ts';
import { launchChromium } from '../preview/browser.ts';

const PHRASES = {
  German: 'Die Geschwindigkeitsbegrenzung verändert Wettbewerbsbedingungen im Markt. ',
  Turkish: 'ŞİRKET YENİ PAZARLAMA POLİTİKALARINI AÇIKLADI. ',
  Arabic: 'استضافت الشركة مؤتمرا صحفيا لشرح سياسات التسويق الجديدة. ',
  Hindi: 'कंपनी ने नई विपणन नीतियों को समझाने के लिए सम्मेलन आयोजित किया। ',
  Japanese: '会社は「新しい方針」を説明するため、記者会見を開きました。',
  Korean: '회사는 새로운 마케팅 정책을 설명하기 위해 기자회견을 열었습니다. ',
  'one endless word': 'W',
  emoji: '🌊🌕',
};

let browser;
let page;
beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 1280, height: 720 } });
});
afterAll(() => browser.close());

const filled = (phrase, characters) => [...phrase.repeat(characters)].slice(0, characters).join('');

/** The titles and bullets that reach outside their box, once Chromium has laid the page out. */
async function overflowingTexts(html) {
  await page.setContent(html);
  return page.locator('h1, p').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const [own, box] = [text, text.parentElement].map((node) => node.getBoundingClientRect());
        return (
          own.top < box.top - 1 || own.bottom > box.bottom + 1 || text.scrollWidth > box.width + 1
        );
      })
      .map((text) => text.textContent),
  );
}

test('11 German bullets of 120 characters fit their slide', async () => {
  const bullets = Array(11).fill(filled(PHRASES.German, 120));

  expect(await overflowingTexts(deckHtml(deckOf({}, { title: 'Markt', bullets })))).toEqual([]);
});

test.each(Object.entries(PHRASES))(
  'slides of %s fit, from a few words up to the limits',
  async (_, phrase) => {
    const slides = [0.05, 0.1, 0.2, 0.3, 0.5, 0.7, 1].map((share) => ({
      title: filled(phrase, SLIDE_LIMITS.titleCharacters * share),
      bullets: Array(Math.ceil(SLIDE_LIMITS.bullets * share)).fill(
        filled(phrase, SLIDE_LIMITS.bulletCharacters * share),
      ),
    }));

    for (const slide of slides) {
      expect(await overflowingTexts(deckHtml(deckOf(slide, slide)))).toEqual([]);
    }
  },
);

test('a deck prints one slide to a page, with no blank page', async () => {
  await page.setContent(deckHtml(deckOf({ title: 'A' }, { title: 'B' }, { title: 'C' })));

  const pdf = await page.pdf({ width: '1280px', height: '720px' });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
});

test('the preview of a slide fills its view exactly', async () => {
  await page.setContent(slideHtml(deckOf({ title: 'Tides' }), 0));

  expect(await page.locator('section').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
});

const ENDLESS_WORD = 'W'.repeat(400);

test.each([
  ['a long line of code', `~~~\n${ENDLESS_WORD}\n~~~`],
  ['an endless word', ENDLESS_WORD],
  ['a wide table', `|${ENDLESS_WORD}|${ENDLESS_WORD}|\n|-|-|`],
  ['a long formula', `\\[${'x+'.repeat(200)}1\\]`],
])('%s stays on the page of an article', async (_, text) => {
  await page.setContent(articleHtml({ title: '', text }, paperFor('DE')));

  expect(await page.locator('html').evaluate((root) => root.scrollWidth)).toBe(1280);
});
