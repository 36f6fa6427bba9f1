import type { View } from 'react-native';

export interface ViewCapture {
  /** Draws a mounted `view` to a temporary JPEG without metadata, and returns its URI. */
  captureJpeg(view: View): Promise<string>;
}
