// Renders the app icon, the Android icon layers and the splash images from assets/source/mark.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { palettes } from '../apps/mobile/src/ui/tokens';

interface IconImage {
  fileName: string;
  size: number;
  /** The mark's width as a fraction of `size`. */
  markScale: number;
  markColor: string;
  backgroundColor?: string;
}

const ASSETS_DIRECTORY = 'apps/mobile/assets';
const { light, dark } = palettes;

// Android masks adaptive icons and splash images to a circle of about 61% of their width, so the
// mark's corners must stay inside it.
const iconImages: IconImage[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    markScale: 0.64,
    markColor: light.onAccent,
    backgroundColor: light.accent,
  },
  { fileName: 'adaptive-foreground.png', size: 1024, markScale: 0.42, markColor: light.onAccent },
  { fileName: 'adaptive-monochrome.png', size: 1024, markScale: 0.42, markColor: light.onAccent },
  { fileName: 'splash-light.png', size: 1024, markScale: 0.48, markColor: light.accent },
  { fileName: 'splash-dark.png', size: 1024, markScale: 0.48, markColor: dark.accent },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.875, markColor: light.onAccent },
];

async function renderIconImage(markSvg: string, image: IconImage): Promise<void> {
  const margin = Math.round((image.size * (1 - image.markScale)) / 2);
  const background = image.backgroundColor ?? 'transparent';
  const pipeline = sharp(Buffer.from(markSvg.replaceAll('currentColor', image.markColor)))
    .resize(image.size - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background });
  // The App Store refuses an icon with an alpha channel.
  if (image.backgroundColor) pipeline.flatten({ background });
  await pipeline.png().toFile(path.join(ASSETS_DIRECTORY, image.fileName));
}

const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'source/mark.svg'), 'utf8');
void Promise.all(iconImages.map((image) => renderIconImage(markSvg, image)));
