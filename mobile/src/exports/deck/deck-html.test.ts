import { deckOf } from '../../../test/sample-decks.ts';
import { deckHtml, slideHtml } from './deck-html.ts';

const slidesIn = (html) => html.match(/<section.*?<\/section>/g);

test('the preview of a slide is that slide of the PDF', () => {
  const deck = deckOf({ title: 'Tides' }, { title: 'Moon', bullets: ['Pulls'] }, { title: 'Sun' });

  expect(slidesIn(slideHtml(deck, 1))).toEqual([slidesIn(deckHtml(deck))[1]]);
});

test('titles and bullets are literal text', () => {
  const html = deckHtml(deckOf({ title: '<b>../a</b>', bullets: ['<script>'] }));

  expect(html).toContain('<h1>&#60;b&#62;../a&#60;/b&#62;</h1>');
  expect(html).not.toContain('<script>');
});

test('speaker notes stay off the slides', () => {
  expect(deckHtml(deckOf({ title: 'Tides', notes: 'Pause here' }))).not.toContain('Pause here');
});
