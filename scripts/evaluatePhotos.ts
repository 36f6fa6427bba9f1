/** Runs the app's quality advice and alignment on a directory of labeled photos. */
import { join } from 'node:path';
import {
  alignImages,
  MAX_UNRELATED_SCORE,
} from '../apps/mobile/src/domain/photoAlignment/alignImages';
import { transformPoint } from '../apps/mobile/src/domain/photoAlignment/similarityTransform';
import { findQualityProblem } from '../apps/mobile/src/domain/photoQuality/findQualityProblem';
import {
  loadBlurredCopy,
  loadDarkenedCopy,
  loadOriginal,
  loadSmallMouthCopy,
  type FramedImage,
} from './photoEvaluation/evaluationImages';
import { readDataset, type LabeledPhoto, type ReferencePair } from './photoEvaluation/readDataset';

/** As a fraction of the second photo's width. */
const MAX_ALIGNMENT_ERROR = 0.03;

type ImageLoader = (path: string) => Promise<FramedImage>;

function formatSuccessRate(results: boolean[]): string {
  return `${results.filter(Boolean).length}/${results.length}`;
}

async function evaluateQuality(directory: string, photos: LabeledPhoto[]): Promise<boolean[]> {
  const results: boolean[] = [];
  for (const { file, model_labelled: labels } of photos) {
    const path = join(directory, file);
    const original = (await loadOriginal(path)).image;
    const cases = [
      ['original', original, labels.is_overexposed_or_blurred ? ['blurry', 'tooBright'] : [null]],
      ['blurred', await loadBlurredCopy(path), ['blurry']],
      ['darkened', await loadDarkenedCopy(path), ['tooDark']],
    ] as const;
    for (const [name, image, expectedProblems] of cases) {
      const problem = findQualityProblem(image);
      const isCorrect = expectedProblems.some((expectedProblem) => expectedProblem === problem);
      if (!isCorrect) console.log(`Wrong advice: file=${file}, copy=${name}, advice=${problem}`);
      results.push(isCorrect);
    }
  }
  return results;
}

async function evaluateAlignment(
  title: string,
  directory: string,
  pairs: ReferencePair[],
  [loadFirst, loadSecond]: [ImageLoader, ImageLoader],
): Promise<boolean[]> {
  console.log(`\n${title}`);
  const results: boolean[] = [];
  for (const { firstFile, secondFile, points } of pairs) {
    const first = await loadFirst(join(directory, firstFile));
    const second = await loadSecond(join(directory, secondFile));
    const { transform, score } = await alignImages(first.image, second.image);
    const distances = points.map((point) => {
      const actual = transformPoint(transform, first.locatePoint(point.first));
      const expected = second.locatePoint(point.second);
      return Math.hypot(actual.x - expected.x, actual.y - expected.y) / second.photoWidth;
    });
    const error = distances.reduce((sum, distance) => sum + distance) / distances.length;
    const outcome = score > MAX_UNRELATED_SCORE ? 'applied' : 'suggested';
    console.log(
      `  ${firstFile}: error ${(error * 100).toFixed(1)}%, score ${score.toFixed(2)}, ${outcome}`,
    );
    results.push(error <= MAX_ALIGNMENT_ERROR);
  }
  console.log(`  within 3%: ${formatSuccessRate(results)}`);
  return results;
}

async function reportUnrelatedScores(directory: string, photos: LabeledPhoto[]): Promise<void> {
  const entries = await Promise.all(
    photos.map(async (photo) => ({
      view: photo.publisher_labels.view,
      mouthId: photo.model_labelled.mouth_id,
      image: (await loadOriginal(join(directory, photo.file))).image,
    })),
  );
  const scores: number[] = [];
  for (const [index, first] of entries.entries()) {
    for (const second of entries.slice(index + 1)) {
      if (first.view !== second.view || first.mouthId === second.mouthId) continue;
      scores.push((await alignImages(first.image, second.image)).score);
    }
  }
  const highestScore = scores.reduce((highest, score) => Math.max(highest, score), 0);
  const appliedTally = formatSuccessRate(scores.map((score) => score > MAX_UNRELATED_SCORE));
  console.log(
    `\nDifferent mouths: highest score ${highestScore.toFixed(2)}, applied ${appliedTally}`,
  );
}

async function evaluatePhotos(directory: string): Promise<void> {
  const { photos, pairs } = readDataset(directory);
  const loadLeftCopy: ImageLoader = (path) =>
    loadSmallMouthCopy(path, { width: 0.55, centerX: 0.45, centerY: 0.55 });
  const loadRightCopy: ImageLoader = (path) =>
    loadSmallMouthCopy(path, { width: 0.45, centerX: 0.58, centerY: 0.46 });

  const quality = await evaluateQuality(directory, photos);
  const alignment = await evaluateAlignment('Originals', directory, pairs, [
    loadOriginal,
    loadOriginal,
  ]);
  await evaluateAlignment('Both mouths small', directory, pairs, [loadLeftCopy, loadRightCopy]);
  await evaluateAlignment('One mouth small', directory, pairs, [loadOriginal, loadRightCopy]);
  await reportUnrelatedScores(directory, photos);

  console.log(`\nquality: ${formatSuccessRate(quality)}`);
  console.log(`aligned: ${formatSuccessRate(alignment)}`);
}

const directory = process.argv[2];
if (directory) {
  evaluatePhotos(directory).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
} else {
  console.error('Usage: npm run evaluate:photos -- <directory>');
  process.exitCode = 1;
}
