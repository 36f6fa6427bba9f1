import { suggestLesionKind } from './suggestLesionKind';

test.each([
  [['softTissueUlcer'], 'sore'],
  [['softTissuePatch'], 'patch'],
  [['softTissueLump'], 'lump'],
  [['softTissueUlcer', 'softTissuePatch'], 'patch'],
  [['softTissueUlcer', 'softTissueLump'], 'lump'],
  [['gumErythema'], null],
])('labels %j suggest kind %s', (labels, expectedKind) => {
  expect(suggestLesionKind(labels)).toBe(expectedKind);
});
