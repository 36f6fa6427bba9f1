import libraryIndex from '../../content/libraryIndex.json';
import { PACKS } from '../../content/packCatalog';
import {
  countWords,
  findPackByConditionCode,
  getPack,
  listConditionCodes,
  listLibraryEntries,
} from './packLookup';

test('there are 16 packs with distinct ids', () => {
  expect(new Set(PACKS.map(({ id }) => id)).size).toBe(16);
});

describe.each(PACKS.map((pack) => [pack.id, pack]))('%s', (_packId, pack) => {
  test('has 150 to 350 words', () => {
    expect(countWords(pack)).toBeGreaterThanOrEqual(150);
    expect(countWords(pack)).toBeLessThanOrEqual(350);
  });

  test('cites HTTPS sources', () => {
    expect(pack.sources).not.toHaveLength(0);
    expect(pack.sources.filter(({ href }) => !href.startsWith('https://'))).toEqual([]);
  });

  test('says what helps and when to see a dentist', () => {
    expect(pack.bodyMd).toMatch(/^## What helps[^]+^## When to see a dentist/m);
  });
});

test.each(PACKS.flatMap(listConditionCodes))(
  'condition code %s has library entries',
  (conditionCode) => {
    expect(listLibraryEntries([conditionCode])).not.toHaveLength(0);
  },
);

test.each(Object.keys(libraryIndex))('condition code %s resolves to a pack', (conditionCode) => {
  expect(findPackByConditionCode(conditionCode)).toBeDefined();
});

test('a page that two codes share is listed once', () => {
  const hrefs = listLibraryEntries(listConditionCodes(getPack('gumDisease'))).map(
    ({ href }) => href,
  );
  expect(
    hrefs.filter((href) => href === 'https://www.nhs.uk/conditions/gum-disease/'),
  ).toHaveLength(1);
});

test('an unknown code has no library entries', () => {
  expect(listLibraryEntries(['Z99.9'])).toEqual([]);
});
