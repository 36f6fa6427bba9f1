import { createPackSearch } from './createPackSearch';

const packSearch = createPackSearch();
const searchPackIds = (query) => packSearch.searchPacks(query).map(({ id }) => id);

test.each([
  ['cavity', 'toothDecay'],
  ['cavaties', 'toothDecay'],
  ['canker', 'mouthUlcers'],
  ['floss', 'betweenTeeth'],
  ['flos', 'betweenTeeth'],
  ['gingivitus', 'gumDisease'],
  ['bleeding gums', 'gumDisease'],
  ['yellow teeth', 'staining'],
  ['Invisalign', 'braces'],
  ['abcess', 'emergencies'],
  ['flouride', 'fluoride'],
  ['senstive', 'recedingGums'],
  ['breath smells', 'badBreath'],
  ['tarter', 'plaque'],
  ['chipped tooth', 'grinding'],
  ['white patch', 'oralCancer'],
  ['dry mo', 'dryMouth'],
])('the first result for "%s" is %s', (query, expectedPackId) => {
  expect(searchPackIds(query)[0]).toBe(expectedPackId);
});

test('a correctly spelled term is not matched to a similar one', () => {
  expect(searchPackIds('canker')).not.toContain('oralCancer');
});

test.each(['', '   ', 'zzzzqx', '(*['])('"%s" finds no pack', (query) => {
  expect(searchPackIds(query)).toEqual([]);
});

test.each([
  ['Why do my gums bleed when I brush?', 'gumDisease'],
  ['Should I use mouthwash after brushing?', 'fluoride'],
  ['How long does a canker sore take to heal?', 'mouthUlcers'],
  ['Is an electric toothbrush better?', 'brushing'],
  ['My tooth got knocked out', 'emergencies'],
])('the passages for "%s" include one from %s', (question, expectedPackId) => {
  expect(packSearch.searchPassages(question, 3).map(({ packId }) => packId)).toContain(
    expectedPackId,
  );
});

test('passages are limited to maxPassageCount', () => {
  expect(packSearch.searchPassages('gums', 2)).toHaveLength(2);
});

test('an unrelated question has no passages', () => {
  expect(packSearch.searchPassages('What is the capital of Mongolia?', 3)).toEqual([]);
});
