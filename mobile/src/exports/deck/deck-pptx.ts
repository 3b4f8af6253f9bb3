import type { Deck, Direction } from '@multitool/contract';
import PptxGenJS from 'pptxgenjs';
import { printable } from '../printable.ts';
import { nonLatinLanguageOf } from '../script.ts';
import { designsFor, SLIDE, type Box, type Design, type TextBox } from './design.ts';
import { BULLET_INDENT, LINE_HEIGHT } from './fit.ts';
import { layOutSlide, scriptOfDeck, startSideOf, titleOfDeck, type FittedText } from './layout.ts';
import { withNotesMarked } from './pptx-notes.ts';

const inches = (points: number) => points / 72;

const position = ({ x, y, width, height }: Box) => ({
  x: inches(x),
  y: inches(y),
  w: inches(width),
  h: inches(height),
});

/** Text in placeholders shows in PowerPoint's outline, and a slide added there gets the design. */
function placeholder(type: 'title' | 'body', box: TextBox, direction: Direction) {
  const options = {
    ...position(box),
    name: type,
    type,
    margin: 0,
    align: startSideOf(direction),
    valign: box.anchor,
    color: box.color,
    bold: box.bold,
    bullet: box.bullets,
    fontSize: box.largestSize,
  } as const;
  return { placeholder: { options, text: '' } };
}

function masterOf(design: Design, direction: Direction): PptxGenJS.SlideMasterProps {
  const { name, background, shapes, title, body, number } = design;
  return {
    title: name,
    background: { color: background },
    objects: [
      ...shapes.map((shape) => ({ rect: { ...position(shape), fill: { color: shape.color } } })),
      placeholder('title', title, direction),
      placeholder('body', body, direction),
    ],
    slideNumber: number && {
      ...position(number),
      margin: 0,
      align: 'center',
      color: number.color,
      fontSize: number.size,
    },
  };
}

function paragraphsOf(fitted: FittedText): PptxGenJS.TextProps[] {
  const { box, size, gap, direction, side, paragraphs } = fitted;
  return paragraphs.map((text, index) => ({
    text,
    options: {
      breakLine: true,
      lang: nonLatinLanguageOf(text),
      rtlMode: direction === 'rtl',
      align: side,
      color: box.color,
      bullet: box.bullets && { indent: size * BULLET_INDENT },
      fontSize: size,
      // In points, as a multiple would vary with the font that each script falls back to.
      lineSpacing: size * LINE_HEIGHT,
      paraSpaceBefore: index > 0 ? gap : 0,
    },
  }));
}

export async function deckPptx(deck: Deck): Promise<Uint8Array> {
  const { direction } = scriptOfDeck(deck);
  const file = new PptxGenJS();
  file.defineLayout({ name: 'wide', width: inches(SLIDE.width), height: inches(SLIDE.height) });
  file.layout = 'wide';
  file.theme = { headFontFace: 'Arial', bodyFontFace: 'Arial' };
  file.rtlMode = direction === 'rtl';
  file.title = titleOfDeck(deck);
  // The library signs these with its own name.
  file.author = file.company = file.subject = '';
  for (const design of Object.values(designsFor(direction))) {
    file.defineSlideMaster(masterOf(design, direction));
  }

  for (const [index, slide] of deck.slides.entries()) {
    const { design, title, body } = layOutSlide(slide, index, direction);
    file
      .addSlide({ masterName: design.name })
      .addText(paragraphsOf(title), { placeholder: 'title' })
      .addText(paragraphsOf(body), { placeholder: 'body' })
      .addNotes(printable(slide.notes));
  }
  const written = (await file.write({ outputType: 'uint8array' })) as Uint8Array;
  return withNotesMarked(written, deck, direction);
}
