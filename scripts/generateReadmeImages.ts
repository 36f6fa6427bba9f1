// Composes the README's images from the output of `npm run screenshots`.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { palettes } from '../apps/mobile/src/ui/tokens';
import { PHONE } from '../e2e/support/previewBrowser';

const SCREENSHOT_DIRECTORY = 'output/screenshots';
const OUTPUT_DIRECTORY = 'docs/images';
const OUTPUT_WIDTH = 1900;
const MARGIN = 56;
const GAP = 48;
const SCREEN_RADIUS = 50;
const BEZEL_WIDTH = 9;
const BEZEL_COLOR = '#050807';

const CASES_BY_THEME = {
  light: ['photos/you-pair', 'photoComparison/slider', 'careSessions/running', 'timeline/record'],
  dark: ['photos/camera-set', 'lesions/see-dentist', 'pro/chartsYear', 'visitPlanning/cost'],
};

async function renderPhone(screenshotPath: string, index: number): Promise<string> {
  const { width, height } = PHONE;
  const screenshot = await sharp(screenshotPath).toBuffer();
  const screenShape = `width="${width}" height="${height}" rx="${SCREEN_RADIUS}"`;
  return `
    <g transform="translate(${MARGIN + index * (width + GAP)} ${MARGIN})">
      <clipPath id="screen${index}"><rect ${screenShape} /></clipPath>
      <rect ${screenShape} stroke="${BEZEL_COLOR}" stroke-width="${2 * BEZEL_WIDTH}" />
      <image width="${width}" height="${height}" clip-path="url(#screen${index})"
        href="data:image/png;base64,${screenshot.toString('base64')}" />
      <rect ${screenShape} fill="none" stroke="${BEZEL_COLOR}" stroke-width="2" />
      <rect x="${width / 2 - 56}" y="12" width="112" height="32" rx="16" fill="${BEZEL_COLOR}" />
    </g>`;
}

async function writeReadmeImage(themeName: keyof typeof CASES_BY_THEME): Promise<void> {
  const phones = await Promise.all(
    CASES_BY_THEME[themeName].map((casePath, index) =>
      renderPhone(path.join(SCREENSHOT_DIRECTORY, `${casePath}.${themeName}.png`), index),
    ),
  );
  const width = 2 * MARGIN + phones.length * (PHONE.width + GAP) - GAP;
  const height = 2 * MARGIN + PHONE.height;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${OUTPUT_WIDTH}" viewBox="0 0 ${width} ${height}">
      <rect width="${width}" height="${height}" rx="32" fill="${palettes[themeName].accentContainer}" />
      ${phones.join('')}
    </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `screens-${themeName}.png`));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
void Promise.all([writeReadmeImage('light'), writeReadmeImage('dark')]);
