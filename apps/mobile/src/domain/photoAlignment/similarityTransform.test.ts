import fc from 'fast-check';

import { adjustTransform } from './adjustTransform';
import {
  composeTransforms,
  IDENTITY_TRANSFORM,
  invertTransform,
  transformPoint,
} from './similarityTransform';

const numbers = fc.double({ min: -2, max: 2, noNaN: true });
const points = fc.record({ x: numbers, y: numbers });
const transforms = fc.record({
  x: numbers,
  y: numbers,
  rotation: numbers,
  scale: fc.double({ min: 0.2, max: 5, noNaN: true }),
});

const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x, 8), y: expect.closeTo(y, 8) });

test('a composed transform moves a point as its two parts do in order', () => {
  fc.assert(
    fc.property(transforms, transforms, points, (first, second, point) => {
      expect(transformPoint(composeTransforms(first, second), point)).toEqual(
        matchPoint(transformPoint(second, transformPoint(first, point))),
      );
    }),
  );
});

test('the inverse moves a point back', () => {
  fc.assert(
    fc.property(transforms, points, (transform, point) => {
      const movedPoint = transformPoint(transform, point);

      expect(transformPoint(invertTransform(transform), movedPoint)).toEqual(matchPoint(point));
    }),
  );
});

test('no series of adjustments shrinks the photo out of sight', () => {
  fc.assert(
    fc.property(fc.array(transforms), (changes) => {
      const { scale } = changes.reduce(adjustTransform, IDENTITY_TRANSFORM);

      expect(scale).toBeGreaterThanOrEqual(0.2);
    }),
  );
});
