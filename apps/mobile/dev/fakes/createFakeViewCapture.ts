import type { ViewCapture } from '../../src/services/viewCapture';
import { getSamplePhoto } from '../samplePhotos/getSamplePhoto';
import type { FakeDisk } from './createFakeDisk';

/** Writes a sample photo in place of the view's pixels. */
export function createFakeViewCapture(disk: FakeDisk): ViewCapture {
  return {
    async captureJpeg() {
      const path = 'cache/ViewCapture/capture.jpg';
      disk.writeFile(path, getSamplePhoto('front').thumbnailBytes);
      return disk.getUri(path);
    },
  };
}
