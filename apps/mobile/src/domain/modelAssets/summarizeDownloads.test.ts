import { summarizeDownloads } from './summarizeDownloads';

const createAsset = (fields) => ({
  bytes: 100,
  storedBytes: 0,
  remainingSeconds: null,
  pauseReason: null,
  failureReason: null,
  ...fields,
});

test('progress and time left include the model that still waits', () => {
  const summary = summarizeDownloads([
    createAsset({ state: 'paused', pauseReason: 'queued' }),
    createAsset({ state: 'downloading', storedBytes: 50, remainingSeconds: 10 }),
  ]);

  expect(summary).toMatchObject({ state: 'downloading', progress: 0.25, remainingSeconds: 30 });
});

test('a failed model is not hidden by a ready one', () => {
  const summary = summarizeDownloads([
    createAsset({ state: 'ready', storedBytes: 100 }),
    createAsset({ state: 'failed', failureReason: 'hubError' }),
  ]);

  expect(summary).toMatchObject({ state: 'failed', failureReason: 'hubError' });
});
