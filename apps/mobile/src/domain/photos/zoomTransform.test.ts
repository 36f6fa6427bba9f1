import { panZoomTransform, scaleZoomTransform } from './zoomTransform';

const viewport = { width: 400, height: 800 };
const content = { width: 400, height: 300 };
const unzoomed = { scale: 1, x: 0, y: 0 };

test('the point under the fingers stays fixed while zooming', () => {
  const focus = { x: 300, y: 400 };

  const { scale, x } = scaleZoomTransform(unzoomed, 3, focus, viewport, content);

  const offsetFromCenter = focus.x - viewport.width / 2;
  expect(offsetFromCenter * scale + x).toBe(offsetFromCenter);
});

test('zooming out stops at the whole photo, centered', () => {
  const zoomed = { scale: 4, x: 500, y: 100 };

  expect(scaleZoomTransform(zoomed, 0.1, { x: 0, y: 0 }, viewport, content)).toEqual({
    scale: 1,
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});

test('zooming in stops at eight times', () => {
  expect(scaleZoomTransform(unzoomed, 50, { x: 0, y: 0 }, viewport, content).scale).toBe(8);
});

test("panning stops at a letterboxed photo's edges", () => {
  const zoomed = { scale: 2, x: 0, y: 0 };

  expect(panZoomTransform(zoomed, 999, 999, viewport, content)).toEqual({ scale: 2, x: 200, y: 0 });
});
