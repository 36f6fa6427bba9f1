import fc from 'fast-check';

import { LOCATION_TEXTS } from './lesionText';
import { findLocationAt, MARKER_POINTS } from './mouthRegions';

test.each(Object.entries(MARKER_POINTS).filter(([, point]) => point))(
  'a tap on the marker of %s selects it',
  (location, point) => {
    expect(findLocationAt(point)).toBe(location);
  },
);

test.each([
  ['left', 'right', -1],
  ['right', 'left', 1],
])('a tap on the %s half never selects the user’s %s side', (_, oppositeSide, sign) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 160 }), fc.integer({ min: -192, max: 192 }), (x, y) => {
      const { label, phrase } = LOCATION_TEXTS[findLocationAt({ x: sign * x, y })];
      expect(`${label} ${phrase}`.toLowerCase()).not.toContain(oppositeSide);
    }),
  );
});
