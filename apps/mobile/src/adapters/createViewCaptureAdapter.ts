import type { ViewCapture } from '../services/viewCapture';

export function createViewCaptureAdapter(): ViewCapture {
  return {
    async captureJpeg(view) {
      const { captureRef } = await import('react-native-view-shot');
      const location = await captureRef(view, { format: 'jpg', quality: 0.92, result: 'tmpfile' });
      // Android returns a URI, and iOS a bare path.
      return location.startsWith('/') ? `file://${encodeURI(location)}` : location;
    },
  };
}
