import { directionOf, type Deck, type Direction, type Slide } from '@multitool/contract';
import { printable } from '../printable.ts';
import { nonLatinLanguageOf } from '../script.ts';
import { designsFor, type Design, type TextBox } from './design.ts';
import { fit, type Fit } from './fit.ts';

const SMALLEST_SUBTITLE = 12;

export interface FittedText extends Fit {
  box: TextBox;
  /** One for the whole box, so that its bullets stay on one side. */
  direction: Direction;
  side: 'left' | 'right';
  paragraphs: string[];
}

/** Everything about how a slide looks. The HTML and the PPTX only draw it. */
export interface SlideLayout {
  design: Design;
  title: FittedText;
  body: FittedText;
}

export const oneLine = (text: string) =>
  printable(text)
    .replace(/[ \t\n\u2028\u2029]+/g, ' ')
    .trim();

export const titleOfDeck = ({ slides }: Deck) => oneLine(slides[0]?.title ?? '');

export function scriptOfDeck({ slides }: Deck): {
  direction: Direction;
  language: string | undefined;
} {
  const text = slides.flatMap(({ title, bullets }) => [title, ...bullets]).join('\n');
  return { direction: directionOf(text), language: nonLatinLanguageOf(text) };
}

export const startSideOf = (direction: Direction) => (direction === 'rtl' ? 'right' : 'left');

function fitted(texts: string[], box: TextBox, deckDirection: Direction): FittedText {
  const paragraphs = texts.map(oneLine).filter(Boolean);
  const direction = directionOf(paragraphs.join('\n'), deckDirection);
  // A title in another script still lines up with the design. Bullets stay by their signs.
  const side = startSideOf(box.bullets ? direction : deckDirection);
  return { box, ...fit(paragraphs, box), direction, side, paragraphs };
}

export function layOutSlide(slide: Slide, index: number, direction: Direction): SlideLayout {
  const { cover, content } = designsFor(direction);
  // A first slide with more text than a subtitle can hold gets the room of an ordinary slide.
  const isCover =
    index === 0 && fitted(slide.bullets, cover.body, direction).size >= SMALLEST_SUBTITLE;
  const design = isCover ? cover : content;
  return {
    design,
    title: fitted([slide.title], design.title, direction),
    body: fitted(slide.bullets, design.body, direction),
  };
}
