import type { CameraScene } from '../fakes/createFakeCamera';
import { getSamplePhoto } from '../samplePhotos/getSamplePhoto';

/** The front sample in the middle of a square, as a viewfinder shows a well-framed mouth. */
export async function createCameraScene(): Promise<CameraScene> {
  const { bytes, width, height } = getSamplePhoto('front');
  const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = width;
  const context = canvas.getContext('2d');
  // The stretched copy fills the strips above and below with skin.
  context?.drawImage(image, 0, 0, width, width);
  context?.drawImage(image, 0, (width - height) / 2);
  const response = await fetch(canvas.toDataURL('image/jpeg', 0.9));
  return { bytes: new Uint8Array(await response.arrayBuffer()), width, height: width };
}
