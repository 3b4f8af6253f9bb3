import { framedPart, inPixels, shifted, WHOLE_PHOTO, withCornerMoved } from './crop.ts';

const MIDDLE = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };
const size = (width, height) => ({ width, height });

test('a corner moves only its own two edges', () => {
  expect(withCornerMoved(MIDDLE, 'topRight', 0.125, -0.125)).toEqual({
    ...MIDDLE,
    right: 0.875,
    top: 0.125,
  });
});

test("a corner stops at the photo's edge", () => {
  expect(withCornerMoved(MIDDLE, 'bottomLeft', -2, 2)).toEqual({ ...MIDDLE, left: 0, bottom: 1 });
});

test('a corner cannot cross the opposite one', () => {
  expect(withCornerMoved(MIDDLE, 'topLeft', 2, 2)).toEqual({ ...MIDDLE, left: 0.7, top: 0.7 });
});

test("a frame keeps its size when it is pushed against the photo's edge", () => {
  expect(shifted(MIDDLE, 2, -2)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

test('the top third of an upright photo is its first third of rows', () => {
  const pixels = inPixels({ ...WHOLE_PHOTO, bottom: 1 / 3 }, size(3024, 4032));

  expect(pixels).toEqual({ originX: 0, originY: 0, width: 3024, height: 1344 });
});

test('the thinnest crop, pushed to the top and pulled further, stays inside the photo', () => {
  const atTop = shifted({ ...MIDDLE, top: 0.25, bottom: 0.3 }, 0, -1);

  const pulled = withCornerMoved(atTop, 'topLeft', 0, -1);

  expect(inPixels(pulled, size(3024, 4032)).originY).toBeGreaterThanOrEqual(0);
});

test.each([
  ["of the viewfinder's shape", size(2000, 4000), { left: 0.125, top: 0.375 }],
  ['wider than the viewfinder', size(3000, 4000), { left: 0.25, top: 0.375 }],
  ['taken sideways', size(4000, 3000), { left: 0.375, top: 0.25 }],
])('the first crop of a photo %s is what the frame held', (_, photo, corner) => {
  expect(framedPart(size(300, 200), size(400, 800), photo)).toMatchObject(corner);
});
