import type { ImageSize, PixelRect } from '../../services/imageProcessor';
import { clampValue } from '../numbers/clampValue';

/** Edges as fractions of the image's width and height, from 0 to 1. */
export interface CropRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface CropCorner {
  horizontalEdge: 'left' | 'right';
  verticalEdge: 'top' | 'bottom';
}

export const FULL_CROP_RECT: CropRect = { left: 0, top: 0, right: 1, bottom: 1 };
export const MIN_CROP_FRACTION = 0.15;

export function isFullCropRect({ left, top, right, bottom }: CropRect): boolean {
  return left === 0 && top === 0 && right === 1 && bottom === 1;
}

/** Shifts the rectangle without resizing it, stopping at the image's edges. */
export function moveCropRect(rect: CropRect, deltaX: number, deltaY: number): CropRect {
  'worklet';
  const x = clampValue(deltaX, -rect.left, 1 - rect.right);
  const y = clampValue(deltaY, -rect.top, 1 - rect.bottom);
  return { left: rect.left + x, top: rect.top + y, right: rect.right + x, bottom: rect.bottom + y };
}

/** Shifts one corner, stopping at the image's edges and at the minimum size. */
export function moveCropCorner(
  rect: CropRect,
  { horizontalEdge, verticalEdge }: CropCorner,
  deltaX: number,
  deltaY: number,
): CropRect {
  'worklet';
  const moved = { ...rect };
  if (horizontalEdge === 'left') {
    moved.left = clampValue(rect.left + deltaX, 0, rect.right - MIN_CROP_FRACTION);
  } else {
    moved.right = clampValue(rect.right + deltaX, rect.left + MIN_CROP_FRACTION, 1);
  }
  if (verticalEdge === 'top') {
    moved.top = clampValue(rect.top + deltaY, 0, rect.bottom - MIN_CROP_FRACTION);
  } else {
    moved.bottom = clampValue(rect.bottom + deltaY, rect.top + MIN_CROP_FRACTION, 1);
  }
  return moved;
}

/** Moves all four edges outward by `distance`, or inward when it is negative. */
export function expandCropRect(rect: CropRect, distance: number): CropRect {
  const topLeft: CropCorner = { horizontalEdge: 'left', verticalEdge: 'top' };
  const bottomRight: CropCorner = { horizontalEdge: 'right', verticalEdge: 'bottom' };
  const moved = moveCropCorner(rect, topLeft, -distance, -distance);
  return moveCropCorner(moved, bottomRight, distance, distance);
}

/** Rounds outward to whole pixels, so that the result is never empty. */
export function toPixelRect(rect: CropRect, { width, height }: ImageSize): PixelRect {
  const x = Math.max(0, Math.floor(rect.left * width));
  const y = Math.max(0, Math.floor(rect.top * height));
  return {
    x,
    y,
    width: Math.min(width, Math.ceil(rect.right * width)) - x,
    height: Math.min(height, Math.ceil(rect.bottom * height)) - y,
  };
}

/** Width over height of a camera photo. */
export const CAPTURE_ASPECT_RATIO = 4 / 3;

/**
 * The part of a camera picture that the viewfinder left unshaded: the middle band of its centered
 * square. iOS has already cropped the picture to that square; Android returns the whole sensor.
 */
export function getCaptureRect(picture: ImageSize): PixelRect {
  const width = Math.min(picture.width, picture.height);
  const height = Math.round(width / CAPTURE_ASPECT_RATIO);
  return {
    x: Math.floor((picture.width - width) / 2),
    y: Math.floor((picture.height - height) / 2),
    width,
    height,
  };
}
