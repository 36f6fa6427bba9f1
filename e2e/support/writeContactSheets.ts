import sharp, { type OverlayOptions } from 'sharp';

import type { Device } from './previewBrowser';

const MAX_SHEET_WIDTH = 2320;
const GAP = 20;
const CAPTION_HEIGHT = 36;

export interface Screenshot {
  name: string;
  filePath: string;
}

/** Writes the screenshots in one row per sheet, as `<pathPrefix>-<number>.png`. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  { width, height }: Device,
  pathPrefix: string,
): Promise<string[]> {
  const columnCount = Math.floor(MAX_SHEET_WIDTH / (width + GAP));
  const sheetPaths: string[] = [];
  for (let start = 0; start < screenshots.length; start += columnCount) {
    const row = screenshots.slice(start, start + columnCount);
    const overlays: OverlayOptions[] = [];
    for (const [index, { name, filePath }] of row.entries()) {
      const left = GAP + index * (width + GAP);
      const image = await sharp(filePath).resize(width, height).toBuffer();
      overlays.push({ input: createCaption(name, width), left, top: 0 });
      overlays.push({ input: image, left, top: CAPTION_HEIGHT });
    }
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    const size = { width: GAP + row.length * (width + GAP), height: CAPTION_HEIGHT + height + GAP };
    await sharp({ create: { ...size, channels: 3, background: '#C9D1CF' } })
      .composite(overlays)
      .toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}

function createCaption(name: string, width: number): Buffer {
  const text = `<text y="25" font-family="sans-serif" font-size="17">${name}</text>`;
  return Buffer.from(`<svg width="${width}" height="${CAPTION_HEIGHT}">${text}</svg>`);
}
