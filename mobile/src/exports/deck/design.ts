import type { Direction } from '@multitool/contract';
import { INK } from '../ink.ts';
import type { TextSpace } from './fit.ts';

/** A wide slide, in points. */
export const SLIDE = { width: 960, height: 540 } as const;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
}

export interface TextBox extends Box, TextSpace {
  anchor: 'top' | 'bottom';
}

export interface Design {
  name: string;
  background: string;
  shapes: Box[];
  title: TextBox;
  body: TextBox;
  number?: Box & { size: number };
}

const HEADING = { bold: true, bullets: false };

const COVER: Design = {
  name: 'Title Slide',
  background: INK.deepAccent,
  shapes: [
    { x: 840, y: 0, width: 120, height: 300, color: INK.accent },
    { x: 840, y: 300, width: 120, height: 120, color: INK.lightAccent },
    { x: 840, y: 420, width: 120, height: 120, color: INK.softAccent },
    { x: 72, y: 308, width: 72, height: 6, color: INK.lightAccent },
  ],
  title: {
    x: 72,
    y: 56,
    width: 712,
    height: 232,
    color: INK.white,
    anchor: 'bottom',
    largestSize: 50,
    ...HEADING,
  },
  body: {
    x: 72,
    y: 336,
    width: 712,
    height: 180,
    color: INK.softAccent,
    anchor: 'top',
    largestSize: 22,
    bold: false,
    bullets: false,
  },
};

const CONTENT: Design = {
  name: 'Title and Content',
  background: INK.tint,
  shapes: [
    { x: 0, y: 0, width: 16, height: 132, color: INK.accent },
    { x: 0, y: 132, width: 16, height: 408, color: INK.softAccent },
    { x: 64, y: 128, width: 56, height: 4, color: INK.accent },
  ],
  title: {
    x: 64,
    y: 28,
    width: 840,
    height: 88,
    color: INK.deepAccent,
    anchor: 'bottom',
    largestSize: 34,
    ...HEADING,
  },
  body: {
    x: 64,
    y: 156,
    width: 840,
    height: 340,
    color: INK.text,
    anchor: 'top',
    largestSize: 25,
    bold: false,
    bullets: true,
  },
  number: { x: 884, y: 502, width: 48, height: 20, color: INK.muted, size: 13 },
};

function mirrored(design: Design): Design {
  const mirror = <T extends Box>(box: T): T => ({ ...box, x: SLIDE.width - box.x - box.width });
  const { shapes, title, body, number } = design;
  return {
    ...design,
    shapes: shapes.map(mirror),
    title: mirror(title),
    body: mirror(body),
    number: number && mirror(number),
  };
}

export function designsFor(direction: Direction): { cover: Design; content: Design } {
  return direction === 'rtl'
    ? { cover: mirrored(COVER), content: mirrored(CONTENT) }
    : { cover: COVER, content: CONTENT };
}
