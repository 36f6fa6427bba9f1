import { captureRef } from 'react-native-view-shot';

import { createViewCaptureAdapter } from './createViewCaptureAdapter';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each([
  ['an iOS path becomes a URI', '/private/tmp/A B.jpg', 'file:///private/tmp/A%20B.jpg'],
  ['an Android URI is kept', 'file:///data/cache/a%20b.jpg', 'file:///data/cache/a%20b.jpg'],
])('%s', async (_, location, expectedUri) => {
  captureRef.mockResolvedValue(location);

  expect(await createViewCaptureAdapter().captureJpeg({})).toBe(expectedUri);
});
