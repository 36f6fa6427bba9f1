import fc from 'fast-check';

import { blurImage, drawPattern, mapColors } from '../../../test/syntheticImages';
import { alignImages, MAX_UNRELATED_SCORE } from './alignImages';
import { IDENTITY_TRANSFORM, transformPoint } from './similarityTransform';

const createRange = (min, max) =>
  fc.integer({ min: 0, max: 100 }).map((step) => min + ((max - min) * step) / 100);
const seeds = fc.integer({ min: 1, max: 1_000_000 });
const handHeldTransforms = fc.record({
  x: createRange(-0.12, 0.12),
  y: createRange(-0.1, 0.1),
  rotation: createRange(-0.25, 0.25),
  scale: createRange(0.75, 1.35),
});

function getLargestError(actual, expected, radius = 0.2) {
  const corners = [-radius, radius].flatMap((x) => [-radius, radius].map((y) => ({ x, y })));
  return Math.max(
    ...corners.map((corner) => {
      const [first, second] = [transformPoint(actual, corner), transformPoint(expected, corner)];
      return Math.hypot(first.x - second.x, first.y - second.y);
    }),
  );
}

afterEach(() => jest.restoreAllMocks());

test('any hand-held shift, rotation and scale is recovered within 1.5% of the width', async () => {
  await fc.assert(
    fc.asyncProperty(seeds, handHeldTransforms, async (seed, transform) => {
      const result = await alignImages(drawPattern({ seed }), drawPattern({ seed, transform }));

      expect(getLargestError(result.transform, transform)).toBeLessThan(0.015);
      expect(result.score).toBeGreaterThan(MAX_UNRELATED_SCORE);
    }),
    { numRuns: 8 },
  );
});

test('unrelated images score too low to be applied', async () => {
  await fc.assert(
    fc.asyncProperty(seeds, async (seed) => {
      const { score } = await alignImages(drawPattern({ seed }), drawPattern({ seed: seed + 1 }));

      expect(score).toBeLessThan(MAX_UNRELATED_SCORE);
    }),
    { numRuns: 4 },
  );
});

test('the score stays high when part of the frame shows something else', async () => {
  const other = drawPattern({ seed: 2 });
  const partlyCovered = mapColors(drawPattern(), (value, channel, pixelIndex) =>
    pixelIndex % other.width < other.width * 0.4 ? other.data[pixelIndex * 4 + channel] : value,
  );

  const { score } = await alignImages(drawPattern(), partlyCovered);

  expect(score).toBeGreaterThan(2 * MAX_UNRELATED_SCORE);
});

test('two blurry images are aligned only as a suggestion', async () => {
  const blurredImage = await blurImage(drawPattern(), 2);

  const { score } = await alignImages(blurredImage, blurredImage);

  expect(score).toBe(MAX_UNRELATED_SCORE);
});

test('dim light does not change the result', async () => {
  const transform = { x: 0.08, y: -0.05, rotation: 0.1, scale: 1.15 };
  const dimImage = mapColors(drawPattern({ transform }), (value) => value * 0.4);

  const result = await alignImages(drawPattern(), dimImage);

  expect(getLargestError(result.transform, transform)).toBeLessThan(0.015);
});

test('a subject that is small and off center in a portrait frame is found', async () => {
  const transform = { x: 0.2, y: -0.3, rotation: 0.1, scale: 0.45 };

  const result = await alignImages(
    drawPattern(),
    drawPattern({ transform, width: 192, height: 256 }),
  );

  expect(getLargestError(result.transform, transform)).toBeLessThan(0.015);
});

test('with a fixed scale, a subject that grew is shifted but not shrunk to match', async () => {
  const transform = { x: 0.1, y: 0, rotation: 0, scale: 1.06 };

  const result = await alignImages(drawPattern(), drawPattern({ transform }), {
    isScaleFixed: true,
  });

  expect(result.transform.scale).toBeCloseTo(1, 10);
  expect(result.transform.x).toBeCloseTo(0.1, 1);
});

test.each([
  ['a black image', mapColors(drawPattern(), () => 0)],
  ['a single pixel', drawPattern({ width: 1, height: 1 })],
])('%s has nothing to align', async (_, image) => {
  expect(await alignImages(image, drawPattern())).toEqual({
    transform: IDENTITY_TRANSFORM,
    score: 0,
  });
});

test('a timer can run and abort the alignment before it ends', async () => {
  const controller = new AbortController();
  const image = drawPattern();
  let elapsedMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 5));
  setTimeout(() => controller.abort(), 0);

  await expect(alignImages(image, image, { signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
