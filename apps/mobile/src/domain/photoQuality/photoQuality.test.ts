import fc from 'fast-check';
import sharp from 'sharp';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { getSamplePhoto } from '../../../dev/samplePhotos/getSamplePhoto';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { blurImage, drawPattern, mapColors } from '../../../test/syntheticImages';
import { decodeJpeg } from '../photoPixels/rgbaImage';
import { assessPhotoQuality } from './assessPhotoQuality';
import { findQualityProblem } from './findQualityProblem';

const sampleJpeg = getSamplePhoto('front').thumbnailBytes;
const sampleImage = decodeJpeg(sampleJpeg);

test('a sharp image gets no advice at any ordinary exposure', () => {
  fc.assert(
    fc.property(fc.nat(1000), fc.integer({ min: 70, max: 115 }), (seed, exposurePercent) => {
      const image = mapColors(drawPattern({ seed }), (value) => (value * exposurePercent) / 100);

      expect(findQualityProblem(image)).toBeNull();
    }),
    { numRuns: 10 },
  );
});

test('a blurred photo is blurry', async () => {
  const blurredJpeg = await sharp(sampleJpeg).blur(2).jpeg({ quality: 90 }).toBuffer();

  expect(findQualityProblem(decodeJpeg(blurredJpeg))).toBe('blurry');
});

test('a blurred subject that is small in the frame is blurry', async () => {
  const smallSubject = drawPattern({ transform: { x: 0, y: 0, rotation: 0, scale: 0.4 } });

  expect(findQualityProblem(await blurImage(smallSubject, 1.3))).toBe('blurry');
});

test('an image without any detail is blurry', () => {
  expect(findQualityProblem(mapColors(sampleImage, () => 150))).toBe('blurry');
});

test('an underexposed photo is too dark', () => {
  expect(findQualityProblem(mapColors(sampleImage, (value) => value * 0.3))).toBe('tooDark');
});

test('an overexposed photo is too bright', () => {
  expect(findQualityProblem(mapColors(sampleImage, (value) => value * 2))).toBe('tooBright');
});

test('lit teeth in dark surroundings are not too dark', () => {
  const image = mapColors(sampleImage, (value, _, pixelIndex) =>
    Math.abs(pixelIndex / sampleImage.width - 96) < 12 ? value : value * 0.2,
  );

  expect(findQualityProblem(image)).toBeNull();
});

test('assessing a stored photo leaves no temporary copy', async () => {
  const context = await createFakeContext();
  const photo = seedPhoto(context);

  const problem = await assessPhotoQuality(context, { ...photo, crop: null });

  expect(problem).toBeNull();
  expect(context.disk.listPaths('cache')).toEqual([]);
});
