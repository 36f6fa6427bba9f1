import fc from 'fast-check';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { seedPhotoHistory } from '../../../dev/scenarios/seedPhotos';
import { saveManualAlignment } from '../photoAlignment/alignmentRepository';
import { IDENTITY_TRANSFORM } from '../photoAlignment/similarityTransform';
import { analyzeTimeLapse, listTimeLapseFrames, MAX_FRAME_COUNT, sampleFrames } from './timeLapse';

const listIndexes = (length) => Array.from({ length }, (_, index) => index);

async function createHistory(photoCount) {
  const context = await createFakeContext();
  const photos = seedPhotoHistory(context, photoCount, ['front']);
  function shiftPhoto(index, x) {
    const pair = { older: photos[index], newer: photos[index + 1], isScaleFixed: false };
    saveManualAlignment(context, pair, { ...IDENTITY_TRANSFORM, x });
  }
  const listFrames = () => listTimeLapseFrames(context.database, photos);
  return { context, photos, shiftPhoto, listFrames };
}

test('a history of any length keeps its first and last photo within the frame limit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), (photoCount) => {
      const frames = sampleFrames(listIndexes(photoCount));

      expect(frames.length).toBeLessThanOrEqual(MAX_FRAME_COUNT);
      expect([frames[0], frames.at(-1)]).toEqual([0, photoCount - 1]);
    }),
  );
});

test('a history within the frame limit keeps every photo', () => {
  expect(sampleFrames(listIndexes(MAX_FRAME_COUNT))).toHaveLength(MAX_FRAME_COUNT);
});

test('each frame is moved by all the alignments between it and the newest', async () => {
  const { shiftPhoto, listFrames } = await createHistory(3);
  shiftPhoto(0, 0.125);
  shiftPhoto(1, 0.25);

  expect(listFrames().map(({ transform }) => transform.x)).toEqual([0.375, 0.25, 0]);
});

test('a pair that is not lined up starts a new chain', async () => {
  const { shiftPhoto, listFrames } = await createHistory(4);
  shiftPhoto(0, 0.125);
  shiftPhoto(2, 0.25);

  expect(listFrames().map(({ transform }) => transform.x)).toEqual([0.125, 0, 0.25, 0]);
});

test('a missing file leaves only its own pair unaligned', async () => {
  const { context, photos, listFrames } = await createHistory(3);
  context.documentFiles.deletePath(photos[0].localUri);

  await analyzeTimeLapse(context, photos, new AbortController().signal, () => {});

  expect(listFrames().map(({ isAligned }) => isAligned)).toEqual([false, true, true]);
});
