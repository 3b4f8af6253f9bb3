import { keptInView, UNZOOMED, zoomedBy } from './zoom.ts';

const PICTURE = { width: 400, height: 200 };
const SCREEN = { width: 400, height: 800 };

test('what is between the fingers stays there', () => {
  expect(zoomedBy(UNZOOMED, 3, { x: 100, y: -50 })).toEqual({ scale: 3, x: -200, y: 100 });
});

test('a picture cannot be made smaller than it began', () => {
  expect(zoomedBy(UNZOOMED, 0.5, { x: 100, y: -50 })).toEqual(UNZOOMED);
});

test("a drag stops at the picture's edge, and does not move a side that fits", () => {
  const dragged = { scale: 2, x: 900, y: 900 };

  expect(keptInView(dragged, PICTURE, SCREEN)).toEqual({ scale: 2, x: 200, y: 0 });
});
