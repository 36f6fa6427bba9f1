import { cancel, subscribe, unzip, zip } from 'react-native-zip-archive';

import { createArchiverAdapter } from './createArchiverAdapter';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  cancel: jest.fn(),
  subscribe: jest.fn(() => ({ remove: jest.fn() })),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const archiver = createArchiverAdapter();

test('passes decoded paths, in the array form that iOS can cancel', async () => {
  await archiver.createArchive('file:///My%20App/staging', 'file:///My%20App/a.zip');

  expect(zip).toHaveBeenLastCalledWith(['/My App/staging'], '/My App/a.zip', 1);
});

test('extracts only the requested entries', async () => {
  await archiver.extractArchive('file:///a.zip', 'file:///b', { entryPaths: ['manifest.json'] });

  expect(unzip).toHaveBeenLastCalledWith('/a.zip', '/b', { entries: ['manifest.json'] });
});

test('forwards progress until the task ends', async () => {
  const onProgress = jest.fn();
  unzip.mockImplementationOnce(async () => subscribe.mock.lastCall[0]({ progress: 0.25 }));

  await archiver.extractArchive('file:///a.zip', 'file:///b', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(subscribe.mock.results.at(-1).value.remove).toHaveBeenCalled();
});

test('an aborted task settles with the native call, which it cancels', async () => {
  const nativeError = new Error('Operation cancelled');
  unzip.mockReturnValueOnce(
    new Promise((_, reject) => cancel.mockImplementationOnce(() => reject(nativeError))),
  );
  const controller = new AbortController();

  const task = archiver.extractArchive('file:///a.zip', 'file:///b', { signal: controller.signal });
  controller.abort();

  await expect(task).rejects.toBe(nativeError);
});
