import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { seedPhotos } from '../../../dev/scenarios/seedPhotos';
import { photoAlignments } from '../../database/schema/photoAlignments';
import { deletePhoto, editPhotoImage } from '../photos/editPhoto';
import { getPhoto } from '../photos/photoRepository';
import { MAX_UNRELATED_SCORE } from './alignImages';
import { getPairAlignment, saveManualAlignment, savePairAnalysis } from './alignmentRepository';
import { analyzePair } from './analyzePair';
import { IDENTITY_TRANSFORM } from './similarityTransform';

const SHIFT = { x: 0.1, y: 0.05, rotation: 0, scale: 1 };
const buildAnalysis = (score) => ({ transform: SHIFT, score, isLightingDifferent: false });

async function createPair() {
  const context = await createFakeContext();
  const [older, newer] = seedPhotos(context, [{ daysAgo: 21, variantIndex: 0 }, {}]);
  const pair = { older, newer, isScaleFixed: false };
  const getAlignment = (changes = {}) =>
    getPairAlignment(context.database, { ...pair, ...changes });
  return { context, pair, getAlignment };
}

test('analysis moves the older photo onto the newer one', async () => {
  const { context, pair, getAlignment } = await createPair();

  await analyzePair(context, pair);

  // The samples are drawn at -5 degrees and scale 0.92, and at 0 degrees and scale 1.02.
  expect(getAlignment()).toMatchObject({
    status: 'automatic',
    transform: {
      rotation: expect.closeTo((5 * Math.PI) / 180, 1),
      scale: expect.closeTo(1.02 / 0.92, 1),
    },
  });
});

test('analysis does not resize a pair whose scale is fixed', async () => {
  const { context, pair, getAlignment } = await createPair();

  await analyzePair(context, { ...pair, isScaleFixed: true });

  expect(getAlignment({ isScaleFixed: true }).analysis.transform.scale).toBeCloseTo(1, 10);
});

test('an analyzed pair is not read again', async () => {
  const { context, pair } = await createPair();
  savePairAnalysis(context, pair, buildAnalysis(0.9));

  await analyzePair(context, pair);

  expect(context.imageProcessor.requests).toEqual([]);
});

test('a score that different mouths can reach is only a suggestion', async () => {
  const { context, pair, getAlignment } = await createPair();

  savePairAnalysis(context, pair, buildAnalysis(MAX_UNRELATED_SCORE));

  expect(getAlignment()).toMatchObject({ status: 'suggested', transform: IDENTITY_TRANSFORM });
});

test('an analysis that finishes late does not replace an adjustment', async () => {
  const { context, pair, getAlignment } = await createPair();
  saveManualAlignment(context, pair, { ...SHIFT, x: -0.2 });

  savePairAnalysis(context, pair, buildAnalysis(0.9));

  expect(getAlignment()).toMatchObject({ status: 'manual', transform: { x: -0.2 } });
});

test('a reset overrides the automatic alignment', async () => {
  const { context, pair, getAlignment } = await createPair();
  savePairAnalysis(context, pair, buildAnalysis(0.9));

  saveManualAlignment(context, pair, IDENTITY_TRANSFORM);

  expect(getAlignment()).toMatchObject({ status: 'asTaken', transform: IDENTITY_TRANSFORM });
});

test('an adjustment is inverted when the two photos change order', async () => {
  const { context, pair, getAlignment } = await createPair();

  saveManualAlignment(context, pair, SHIFT);

  const { transform } = getAlignment({ older: pair.newer, newer: pair.older });
  expect(transform).toMatchObject({ x: -0.1, y: -0.05 });
});

test('a scaled alignment is not reused where the scale is fixed', async () => {
  const { context, pair, getAlignment } = await createPair();

  savePairAnalysis(context, pair, buildAnalysis(0.9));

  expect(getAlignment({ isScaleFixed: true }).status).toBe('unanalyzed');
});

test('a rotated photo needs a new alignment', async () => {
  const { context, pair, getAlignment } = await createPair();
  saveManualAlignment(context, pair, SHIFT);

  await editPhotoImage(context, pair.older, { rotationDegrees: 90 });

  const older = getPhoto(context.database, pair.older.id);
  expect(getAlignment({ older }).status).toBe('unanalyzed');
});

test.each(['older', 'newer'])('deleting the %s photo deletes the alignment', async (side) => {
  const { context, pair } = await createPair();
  saveManualAlignment(context, pair, SHIFT);

  deletePhoto(context, pair[side].id);

  expect(context.database.select().from(photoAlignments).all()).toEqual([]);
});

test('Delete All stops a running analysis before it stores anything', async () => {
  const { context, pair, getAlignment } = await createPair();
  const analysis = analyzePair(context, pair).catch((error) => error.name);

  await context.operations.runExclusively(async () => {});

  expect(await analysis).toBe('AbortError');
  expect(getAlignment().status).toBe('unanalyzed');
});
