/** Renders the illustrated photos that scenarios, tests and benchmarks use to one JSON file. */
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { drawMouthPhoto, drawSorePhoto, type SampleVariant } from './samplePhotos/drawSamplePhoto';

const OUTPUT_PATH = 'apps/mobile/dev/samplePhotos/samplePhotos.json';

/** Oldest first: the gums calm down and the stain fades. */
const FRONT_VARIANTS: SampleVariant[] = [
  { framing: [-14, 10, -5, 0.92], gumRedness: 1, stain: 1 },
  { framing: [12, -8, 4, 1.08], gumRedness: 0.9, stain: 0.85 },
  { framing: [-6, -12, -2, 0.96], gumRedness: 0.75, stain: 0.65, hasLampLight: true },
  { framing: [10, 9, 3, 0.94], gumRedness: 0.6, stain: 0.55 },
  { framing: [0, 0, 0, 1.02] },
];

const OTHER_VARIANTS: SampleVariant[] = [
  { framing: [10, 5, 4, 0.94], gumRedness: 0.7, stain: 0.75 },
  { framing: [0, 0, 0, 1] },
];

const photoDrawings = {
  front: FRONT_VARIANTS.map((variant) => drawMouthPhoto('front', variant)),
  upper: OTHER_VARIANTS.map((variant) => drawMouthPhoto('upper', variant)),
  lower: OTHER_VARIANTS.map((variant) => drawMouthPhoto('lower', variant)),
  left: OTHER_VARIANTS.map((variant) => drawMouthPhoto('left', variant)),
  right: OTHER_VARIANTS.map((variant) => drawMouthPhoto('right', variant)),
  other: [
    drawSorePhoto(15, { framing: [-40, 8, -3, 1.45] }),
    drawSorePhoto(13, { framing: [-28, -4, 3, 1.45] }),
    drawSorePhoto(9, { framing: [-34, 4, 0, 1.45] }),
  ],
};

async function renderJpegBase64(svg: string, width: number): Promise<string> {
  const jpeg = await sharp(Buffer.from(svg), { density: 216 })
    .resize({ width })
    .jpeg({ quality: 76 })
    .toBuffer();
  return jpeg.toString('base64');
}

async function renderPhoto(svg: string): Promise<{ photo: string; thumbnail: string }> {
  return { photo: await renderJpegBase64(svg, 720), thumbnail: await renderJpegBase64(svg, 256) };
}

async function generateSamplePhotos(): Promise<void> {
  const entries = await Promise.all(
    Object.entries(photoDrawings).map(async ([view, drawings]) => [
      view,
      await Promise.all(drawings.map(renderPhoto)),
    ]),
  );
  await writeFile(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

void generateSamplePhotos();
