import type { ImageSize } from '../../services/imageProcessor';

/** The largest size with `aspectRatio` (width over height) that fits inside `bounds`. */
export function fitAspectRatio(bounds: ImageSize, aspectRatio: number): ImageSize {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
