export const EVERY_SCRIPT = 'تقرير المبيعات / बिक्री / 売上 / 매출 / Satış';

/** A deck of the given slides, with whatever they leave out empty. */
export function deckOf(...slides) {
  return {
    slides: slides.map((slide, order) => ({ order, title: '', bullets: [], notes: '', ...slide })),
  };
}
