import { partOf } from '../../../test/office-file.ts';
import { deckOf, EVERY_SCRIPT } from '../../../test/sample-decks.ts';
import { deckPptx } from './deck-pptx.ts';
import { layOutSlide } from './layout.ts';

const secondSlideOf = async (slide) =>
  partOf(await deckPptx(deckOf({}, slide)), 'ppt/slides/slide2.xml');

test.each([
  ['title', /type="title".*Tides/s],
  ['bullet', /type="body".*<a:buChar.*Moon/s],
  ['number', /type="slidenum"/],
])("a slide's %s is one of PowerPoint's own", async (_, markup) => {
  expect(await secondSlideOf({ title: 'Tides', bullets: ['Moon'] })).toMatch(markup);
});

test('speaker notes go with their slide', async () => {
  const file = await deckPptx(deckOf({}, { notes: 'Pause here' }));

  expect(await partOf(file, 'ppt/notesSlides/notesSlide2.xml')).toContain('Pause here');
});

test.each([
  ['Arabic notes are right to left', 'توقف هنا.', /rtl="1"\/><a:r><a:rPr lang="ar-SA".*توقف هنا/],
  ['Japanese notes get Japanese shapes', '直します。', /<a:p><a:r><a:rPr lang="ja-JP".*直します/],
])('%s', async (_, notes, markup) => {
  const file = await deckPptx(deckOf({}, { notes }));

  expect(await partOf(file, 'ppt/notesSlides/notesSlide2.xml')).toMatch(markup);
});

test('every script is there as text, in order', async () => {
  expect(await secondSlideOf({ title: EVERY_SCRIPT })).toContain(`<a:t>${EVERY_SCRIPT}</a:t>`);
});

test('Arabic bullets are right to left', async () => {
  const xml = await secondSlideOf({ bullets: ['React هي مكتبة لبناء الواجهات.'] });

  expect(xml).toMatch(/rtl="1"\s+algn="r"/);
});

test('one Arabic bullet does not mark an English one as Arabic', async () => {
  const xml = await secondSlideOf({ bullets: ['Say hello', 'مرحبا'] });

  expect(xml).toMatch(/<a:rPr lang="en-US".*Say hello.*<a:rPr lang="ar-SA".*مرحبا/s);
});

test('a title is literal text', async () => {
  expect(await secondSlideOf({ title: '<b>../a' })).toContain('<a:t>&lt;b&gt;../a</a:t>');
});

test('a pasted control character is dropped', async () => {
  expect(await secondSlideOf({ title: 'Ti\u0008des' })).toContain('<a:t>Tides</a:t>');
});

test('a crowded slide has the size of type that its preview has', async () => {
  const slide = { title: 'Markt', bullets: Array(11).fill('Wettbewerb '.repeat(11)) };
  const { size } = layOutSlide(slide, 1, 'ltr').body;

  expect(await secondSlideOf(slide)).toContain(`sz="${size * 100}"`);
});
