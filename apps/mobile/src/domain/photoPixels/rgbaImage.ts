import { decode } from 'jpeg-js';

/** Quality advice, alignment and the lighting note are calibrated for this long edge, in pixels. */
export const ANALYSIS_LONG_EDGE = 256;

export interface RgbaImage {
  width: number;
  height: number;
  /** Four bytes per pixel, row by row. */
  data: Uint8Array;
}

export function decodeJpeg(bytes: Uint8Array): RgbaImage {
  return decode(bytes, { useTArray: true });
}
