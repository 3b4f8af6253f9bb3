import { partOf } from '../../../test/office-file.ts';
import { deckOf, EVERY_SCRIPT } from '../../../test/sample-decks.ts';
import { deckPptx } from './deck-pptx.ts';
import { layOutSlide } from './layout.ts';

const secondSlideOf = async (slide) =>
  partOf(await deckPptx(deckOf({}, slide)), 'ppt/slides/slide2.xml');

test('a slide has a real title, real bullets and its number', async () => {
  const xml = await secondSlideOf({ title: 'Tides', bullets: ['Moon'] });

  expect(xml).toMatch(/type="title".*Tides.*type="body".*<a:buChar.*Moon.*type="slidenum"/s);
});

test('speaker notes go with their slide', async () => {
  const file = await deckPptx(deckOf({}, { notes: 'Pause here' }));

  expect(await partOf(file, 'ppt/notesSlides/notesSlide2.xml')).toContain('Pause here');
});

test('every script is there as text, in order', async () => {
  expect(await secondSlideOf({ title: EVERY_SCRIPT })).toContain(`<a:t>${EVERY_SCRIPT}</a:t>`);
});

test('Arabic bullets are right to left', async () => {
  const xml = await secondSlideOf({ bullets: ['React هي مكتبة لبناء الواجهات.'] });

  expect(xml).toMatch(/rtl="1"\s+algn="r"/);
});

test('a title is literal text, without control characters', async () => {
  expect(await secondSlideOf({ title: '<b>../a\u0008' })).toContain('<a:t>&lt;b&gt;../a</a:t>');
});

test('a crowded slide has the size of type that its preview has', async () => {
  const slide = { title: 'Markt', bullets: Array(11).fill('Wettbewerb '.repeat(11)) };
  const { size } = layOutSlide(slide, 1, 'ltr').body;

  expect(await secondSlideOf(slide)).toContain(`sz="${size * 100}"`);
});
