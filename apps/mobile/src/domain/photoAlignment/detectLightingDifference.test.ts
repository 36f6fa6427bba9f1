import { drawPattern, mapColors } from '../../../test/syntheticImages';
import { detectLightingDifference } from './detectLightingDifference';
import { IDENTITY_TRANSFORM } from './similarityTransform';

const image = drawPattern();
const isLightingDifferent = (other) => detectLightingDifference(image, other, IDENTITY_TRANSFORM);

test('dimmer light differs', () => {
  expect(isLightingDifferent(mapColors(image, (value) => value * 0.75))).toBe(true);
});

test('warmer light of the same brightness differs', () => {
  const warmImage = mapColors(image, (value, channel) => value * [1.1, 1, 0.85, 1][channel]);

  expect(isLightingDifferent(warmImage)).toBe(true);
});

test('a band that turned red is not blamed on the light', () => {
  const reddenedImage = mapColors(image, (value, channel, pixelIndex) => {
    const row = pixelIndex / image.width;
    return row > 100 && row < 130 && channel > 0 ? value * 0.4 : value;
  });

  expect(isLightingDifferent(reddenedImage)).toBe(false);
});

test('different framing in the same light does not differ', () => {
  const transform = { x: 0.1, y: 0.05, rotation: 0.2, scale: 1.3 };

  expect(detectLightingDifference(image, drawPattern({ transform }), transform)).toBe(false);
});
