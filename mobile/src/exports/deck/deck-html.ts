import type { Deck } from '@multitool/contract';
import { escapeHtml, htmlPage } from '../html.ts';
import { SLIDE, type Box } from './design.ts';
import { BULLET_INDENT, LINE_HEIGHT } from './fit.ts';
import {
  layOutSlide,
  scriptOfDeck,
  titleOfDeck,
  type FittedText,
  type SlideLayout,
} from './layout.ts';

// At the screen's own width, small text would be raised to the web view's minimum font size.
const VIEWPORT_WIDTH = 1280;

// In print a slide is a hair shorter than its page, since rounding up would add a blank page.
const CSS = `
@page { margin: 0; }
body { font-family: Arial, sans-serif; }
section { position: relative; container-type: inline-size; aspect-ratio: ${SLIDE.width} / ${SLIDE.height}; overflow: hidden; }
section + section { break-before: page; }
@media print { section { aspect-ratio: ${SLIDE.width} / ${SLIDE.height - 0.5}; } }
section > div { position: absolute; display: flex; flex-direction: column; line-height: ${LINE_HEIGHT}; }
h1, p { margin: 0; font-size: 1em; }
.bottom { justify-content: flex-end; }
.bullets p { padding-inline-start: ${BULLET_INDENT}em; }
.bullets p::before { content: '•'; position: absolute; inset-inline-start: 0; }
.number { text-align: center; }`;

/** Every length is a share of the slide's width, so one page suits any screen and any printer. */
const length = (points: number) => `${((100 * points) / SLIDE.width).toFixed(3)}cqw`;

const position = ({ x, y, width, height }: Box) =>
  `left: ${length(x)}; top: ${length(y)}; width: ${length(width)}; height: ${length(height)}`;

const textStyle = (box: Box, size: number) =>
  `${position(box)}; color: #${box.color}; font-size: ${length(size)}`;

function textHtml(tag: string, fitted: FittedText): string {
  const { box, size, gap, direction, side, paragraphs } = fitted;
  const classes = box.bullets ? `${box.anchor} bullets` : box.anchor;
  const style = `${textStyle(box, size)}; gap: ${length(gap)}; text-align: ${side}`;
  const inside = paragraphs.map((text) => `<${tag}>${escapeHtml(text)}</${tag}>`).join('');
  return `<div class="${classes}" dir="${direction}" style="${style}">${inside}</div>`;
}

function sectionHtml({ design, title, body }: SlideLayout, index: number): string {
  const { background, shapes, number } = design;
  return [
    `<section style="background: #${background}">`,
    ...shapes.map((shape) => `<div style="${position(shape)}; background: #${shape.color}"></div>`),
    textHtml('h1', title),
    textHtml('p', body),
    number
      ? `<div class="number" style="${textStyle(number, number.size)}">${index + 1}</div>`
      : '',
    '</section>',
  ].join('');
}

function pageOf(deck: Deck, shows: (index: number) => boolean): string {
  const { direction, language } = scriptOfDeck(deck);
  const body = deck.slides
    .map((slide, index) =>
      shows(index) ? sectionHtml(layOutSlide(slide, index, direction), index) : '',
    )
    .join('');
  const title = titleOfDeck(deck);
  return htmlPage({ title, direction, language, viewportWidth: VIEWPORT_WIDTH, css: CSS, body });
}

/** The whole deck, a slide to a page, to be printed as its PDF. */
export const deckHtml = (deck: Deck) => pageOf(deck, () => true);

/** One slide of the same page, which fills the width of the web view that previews it. */
export const slideHtml = (deck: Deck, shown: number) => pageOf(deck, (index) => index === shown);
