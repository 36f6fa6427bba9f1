import fc from 'fast-check';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { seedPhotoHistory, seedPhotos } from '../../../dev/scenarios/seedPhotos';
import { deletePhoto } from './editPhoto';
import { getPairOverview, replacePairPhoto } from './photoPair';
import { comparePhotoOrder, getPreviousPhoto, listPhotos } from './photoRepository';

let context;

beforeEach(async () => {
  context = await createFakeContext();
});

const getOverview = (filter = null, photoIds = []) =>
  getPairOverview(context.database, filter, photoIds);

test('an empty journal has no overview', () => {
  expect(getOverview()).toBeNull();
});

test("opens on the latest photo's view when that view has two photos", () => {
  const [older, , newer] = seedPhotos(context, [
    { photoView: 'upper', daysAgo: 9 },
    { photoView: 'front', daysAgo: 5 },
    { photoView: 'upper', daysAgo: 1 },
  ]);

  expect(getOverview()).toMatchObject({ filter: 'upper', pair: { older, newer } });
});

test("opens on All when the latest photo's view has one photo", () => {
  const [older, newer] = seedPhotos(context, [
    { photoView: 'front', daysAgo: 5 },
    { photoView: 'upper', daysAgo: 1 },
  ]);

  expect(getOverview()).toMatchObject({ filter: 'all', pair: { older, newer } });
});

test('a chosen view that is no longer in use falls back to the default', () => {
  seedPhotos(context, [{ daysAgo: 5 }, { daysAgo: 1 }]);

  expect(getOverview('lower').filter).toBe('front');
});

test('a chosen pair with a deleted photo falls back to the latest two', () => {
  const [first, second, third, fourth] = seedPhotoHistory(context, 4, ['front']);
  deletePhoto(context, first.id);

  expect(getOverview('front', [first.id, second.id]).pair).toEqual({ older: third, newer: fourth });
});

test('the oldest of 500 photos gets a chip once it is chosen', () => {
  const photos = seedPhotoHistory(context, 500, ['front']);

  const overview = getOverview('front', [photos[499].id, photos[0].id]);

  expect(overview.chipPhotos).toEqual([photos[0], ...photos.slice(-12)]);
  expect(overview.hasEarlierPhotos).toBe(true);
});

test('after any picks, the pair is two photos, older first, with the pick on the selected side', () => {
  const photos = seedPhotoHistory(context, 6, ['front']);
  const pick = fc.tuple(fc.constantFrom('older', 'newer'), fc.constantFrom(...photos));

  fc.assert(
    fc.property(fc.array(pick, { maxLength: 4 }), (picks) => {
      let { pair } = getOverview();
      for (const [side, photo] of picks) {
        const result = replacePairPhoto(pair, side, photo);
        pair = getOverview('front', result.photoIds).pair;

        expect(comparePhotoOrder(pair.older, pair.newer)).toBeLessThan(0);
        expect(pair[result.side]).toEqual(photo);
      }
    }),
    { numRuns: 40 },
  );
});

test('photos taken at the same instant have one order in queries and in memory', () => {
  const takenAt = new Date(2026, 5, 1);
  const photos = seedPhotos(context, [{ takenAt }, { takenAt }, { takenAt }]);
  const [first, second, third] = photos.sort(comparePhotoOrder);

  expect(listPhotos(context.database, 'all', 3)).toEqual([third, second, first]);
  expect(getPreviousPhoto(context.database, third)).toEqual(second);
});

describe('with ten years of photos', () => {
  const photoViews = ['front'];

  test('You runs as many queries and reads as many rows as with 20 photos', async () => {
    const smallContext = await createFakeContext();
    seedPhotoHistory(smallContext, 20, photoViews);
    seedPhotoHistory(context, 2600, photoViews, 1);
    const countQueries = ({ database, databaseDriver }) =>
      databaseDriver.countQueries(() => getPairOverview(database, null, []));

    expect(countQueries(context)).toEqual(countQueries(smallContext));
  });

  test.each([null, 'all'])('with the filter %p, every query of You follows an index', (filter) => {
    seedPhotoHistory(context, 2600);

    const steps = context.databaseDriver.explainQueries(() => getOverview(filter));

    expect(steps.filter((step) => !/USING (COVERING )?INDEX/.test(step))).toEqual([]);
  });
});
