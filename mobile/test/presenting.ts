import { goTo, inTool, tap, type } from './app.tsx';
import { deckOf } from './sample-decks.ts';

export const DECK = deckOf(
  { title: 'Tides', notes: 'Welcome everyone.' },
  { title: 'Moon', bullets: ['Gravity'], notes: 'Point at the sky.' },
  { title: 'Sun' },
  { title: 'Coasts' },
);

export async function withNotes(options) {
  const app = await inTool('/slides', options);
  await type('Topic or notes', 'Why tides differ');
  return app;
}

export async function editingSecondSlide() {
  const app = await withNotes();
  await tap('Make outline · Free');
  (await app.nextJob()).succeed(DECK);
  await tap('Slide 2: Moon');
  return app;
}

export async function makeDeck(app) {
  await tap('Make deck · 8 credits');
  return app.nextJob();
}

export async function makeSlidesFromDocument(app) {
  await goTo('/document');
  await type('Topic or notes', 'Why winds blow');
  await tap('Write · 6 credits');
  (await app.nextJob()).succeed('Warm air rises.');
  await tap('Make slides');
}
