import fc from 'fast-check';

import {
  expandCropRect,
  FULL_CROP_RECT,
  getCaptureRect,
  MIN_CROP_FRACTION,
  moveCropCorner,
  moveCropRect,
  toPixelRect,
} from './cropRect';

const delta = fc.double({ min: -2, max: 2, noNaN: true });
const corner = fc.record({
  horizontalEdge: fc.constantFrom('left', 'right'),
  verticalEdge: fc.constantFrom('top', 'bottom'),
});
const draggedRect = fc
  .array(fc.tuple(fc.option(corner), delta, delta), { maxLength: 12 })
  .map((drags) =>
    drags.reduce(
      (rect, [draggedCorner, x, y]) =>
        draggedCorner ? moveCropCorner(rect, draggedCorner, x, y) : moveCropRect(rect, x, y),
      FULL_CROP_RECT,
    ),
  );
const edgeLength = fc.integer({ min: 1, max: 3072 });

test('no sequence of drags makes the rectangle smaller than the minimum', () => {
  fc.assert(
    fc.property(draggedRect, ({ left, top, right, bottom }) => {
      expect(Math.min(right - left, bottom - top)).toBeGreaterThan(MIN_CROP_FRACTION - 1e-9);
    }),
  );
});

test('any dragged rectangle maps to at least one pixel inside the image', () => {
  fc.assert(
    fc.property(draggedRect, edgeLength, edgeLength, (rect, width, height) => {
      const pixels = toPixelRect(rect, { width, height });

      expect(Math.min(pixels.x, pixels.y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(pixels.width, pixels.height)).toBeGreaterThanOrEqual(1);
      expect(pixels.x + pixels.width).toBeLessThanOrEqual(width);
      expect(pixels.y + pixels.height).toBeLessThanOrEqual(height);
    }),
  );
});

test('moving past an edge stops there and keeps the size', () => {
  const rect = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

  expect(moveCropRect(rect, 1, -1)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
});

test('a negative expansion shrinks the rectangle around its center', () => {
  expect(expandCropRect(FULL_CROP_RECT, -0.25)).toEqual({
    left: 0.25,
    top: 0.25,
    right: 0.75,
    bottom: 0.75,
  });
});

test.each([
  { picture: { width: 3000, height: 3000 }, x: 0, y: 375 },
  { picture: { width: 3000, height: 4000 }, x: 0, y: 875 },
  { picture: { width: 4000, height: 3000 }, x: 500, y: 375 },
])('a $picture picture keeps the same centered 4:3 area', ({ picture, x, y }) => {
  expect(getCaptureRect(picture)).toEqual({ x, y, width: 3000, height: 2250 });
});
