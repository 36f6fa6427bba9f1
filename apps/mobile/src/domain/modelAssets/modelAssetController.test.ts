import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { createModelAssetController } from './modelAssetController';

const VISION_BYTES = 1_926_804_800;

let context;
let controller;

beforeEach(async () => {
  context = await createFakeContext();
  context.modelHub.bytesPerSecond = 200e6;
  controller = createModelAssetController(context);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const advanceBySeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getVision = () => controller.getSnapshot().vision;

async function downloadForSeconds(seconds) {
  controller.downloadModel('vision');
  await advanceBySeconds(seconds);
}

describe('a download', () => {
  test('passes through downloading and verifying to ready', async () => {
    const states = new Set();
    controller.subscribe(() => states.add(getVision().state));

    await downloadForSeconds(20);

    expect([...states].slice(-3)).toEqual(['downloading', 'verifying', 'ready']);
  });

  test('offers the files only once they are verified', async () => {
    await downloadForSeconds(10);
    expect(controller.getReadyModel('vision')).toBeNull();

    await advanceBySeconds(10);
    expect(controller.getReadyModel('vision')).toMatchObject({
      weightsUri: expect.stringMatching(/\/Qwen3VL.*\.gguf$/),
      projectorUri: expect.stringMatching(/\/mmproj.*\.gguf$/),
    });
  });

  test('estimates the time left from its speed', async () => {
    await downloadForSeconds(4);

    expect(getVision().remainingSeconds).toBe(6);
  });

  test('reports progress at most four times a second', async () => {
    await downloadForSeconds(1);
    const listener = jest.fn();
    controller.subscribe(listener);

    await advanceBySeconds(5);

    expect(listener.mock.calls.length).toBeGreaterThan(10);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(20);
  });

  test('keeps the screen awake only while it runs', async () => {
    await downloadForSeconds(1);
    expect(context.keepAwake.activeTags.size).toBe(1);

    await advanceBySeconds(20);
    expect(context.keepAwake.activeTags.size).toBe(0);
  });

  test('of a second model waits for the first', async () => {
    await downloadForSeconds(1);
    controller.downloadModel('text');
    expect(controller.getSnapshot().text).toMatchObject({ state: 'paused', pauseReason: 'queued' });

    await advanceBySeconds(30);
    expect(controller.getSnapshot().text.state).toBe('ready');
  });

  test('fails after repeated requests that deliver nothing', async () => {
    context.modelHub.failure = 'connection';

    await downloadForSeconds(60);

    expect(getVision()).toMatchObject({ state: 'failed', failureReason: 'connection' });
    expect(context.modelHub.requests).toHaveLength(6);
  });
});

describe('interruptions', () => {
  const INTERRUPTIONS = [
    [
      'offline',
      () => context.networkMonitor.setConnectionType('offline'),
      () => context.networkMonitor.setConnectionType('unmetered'),
    ],
    [
      'cellular',
      () => context.networkMonitor.setConnectionType('cellular'),
      () => context.networkMonitor.setConnectionType('unmetered'),
    ],
    [
      'background',
      () => context.appLifecycle.setState('background'),
      () => context.appLifecycle.setState('active'),
    ],
  ];

  test.each(INTERRUPTIONS)('%s pauses the download', async (pauseReason, interrupt) => {
    await downloadForSeconds(1);

    interrupt();
    await advanceBySeconds(30);
    expect(getVision()).toMatchObject({ state: 'paused', pauseReason });
  });

  test.each(INTERRUPTIONS)(
    'resumes when the pause for %s ends',
    async (_, interrupt, endInterruption) => {
      await downloadForSeconds(1);

      interrupt();
      await advanceBySeconds(30);

      endInterruption();
      await advanceBySeconds(30);
      expect(getVision().state).toBe('ready');
    },
  );

  test('a pause by the user outlasts a change of network', async () => {
    await downloadForSeconds(1);
    controller.pauseDownload('vision');

    context.networkMonitor.setConnectionType('offline');
    context.networkMonitor.setConnectionType('unmetered');

    expect(getVision()).toMatchObject({ state: 'paused', pauseReason: 'user' });
  });

  test('after a process kill the model is paused', () => {
    context.modelFiles.installPartialModel('vision', 123_456);

    controller = createModelAssetController(context);

    expect(getVision()).toMatchObject({ state: 'paused', storedBytes: 123_456 });
  });

  test('after a process kill the download resumes at the stored byte', async () => {
    context.modelFiles.installPartialModel('vision', 123_456);
    controller = createModelAssetController(context);

    await downloadForSeconds(1);

    expect(context.modelHub.requests[0].startByte).toBe(123_456);
  });
});

describe('cellular data', () => {
  beforeEach(() => context.networkMonitor.setConnectionType('cellular'));

  test('is not used before confirmation', async () => {
    await downloadForSeconds(5);

    expect(context.modelHub.requests).toEqual([]);
  });

  test('is used for the whole queue after one confirmation', async () => {
    controller.downloadModel('vision');
    controller.downloadModel('text');

    controller.confirmCellular();
    await advanceBySeconds(30);

    expect(controller.getSnapshot()).toMatchObject({
      vision: { state: 'ready' },
      text: { state: 'ready' },
    });
  });

  test('needs a new confirmation for a later download', async () => {
    controller.downloadModel('text');
    controller.confirmCellular();
    await advanceBySeconds(30);

    await downloadForSeconds(1);

    expect(getVision().pauseReason).toBe('cellular');
  });
});

describe('device checks', () => {
  test.each([
    [VISION_BYTES * 1.09, 'failed'],
    [VISION_BYTES * 1.11, 'downloading'],
  ])('with %i bytes free the model is %s', async (freeBytes, expectedState) => {
    context.disk.freeBytes = freeBytes;

    await downloadForSeconds(1);

    expect(getVision().state).toBe(expectedState);
  });

  test('the storage check counts only the missing bytes', async () => {
    context.modelFiles.installPartialModel('vision', 1e9);
    context.disk.freeBytes = 1.1e9;

    await downloadForSeconds(1);

    expect(getVision().state).toBe('downloading');
  });

  test('a disk that fills during the download is reported as such', async () => {
    await downloadForSeconds(1);

    context.disk.freeBytes = 0;
    await advanceBySeconds(1);

    expect(getVision()).toMatchObject({ state: 'failed', failureReason: 'insufficientStorage' });
  });

  test('a device with under 5 GB of memory downloads nothing', async () => {
    context.deviceInfo.totalMemoryBytes = 4e9;

    await downloadForSeconds(1);

    expect(getVision().state).toBe('notDownloaded');
  });
});

describe('the exclusion from backup', () => {
  test('is set when a download starts', async () => {
    const prepareDirectory = jest.spyOn(context.modelFiles, 'prepareDirectory');

    await downloadForSeconds(1);

    expect(prepareDirectory).toHaveBeenCalled();
  });

  test('is set again at a launch with a stored model', () => {
    context.modelFiles.installModels(['vision']);
    const prepareDirectory = jest.spyOn(context.modelFiles, 'prepareDirectory');

    createModelAssetController(context);

    expect(prepareDirectory).toHaveBeenCalled();
  });
});

describe('deletion', () => {
  test.each([
    ['downloading', 1],
    ['verifying', 10],
    ['ready', 20],
  ])('of a model that is %s leaves no file', async (state, seconds) => {
    await downloadForSeconds(seconds);
    expect(getVision().state).toBe(state);

    controller.deleteModel('vision');
    await advanceBySeconds(20);

    expect(getVision()).toMatchObject({ state: 'notDownloaded', storedBytes: 0 });
    expect(context.disk.listPaths('documents/models')).toEqual([]);
  });

  test('of all data stops a download', async () => {
    await downloadForSeconds(1);

    await context.operations.runExclusively(async () => controller.reset());
    await advanceBySeconds(20);

    expect(controller.getSnapshot()).toMatchObject({ vision: { state: 'notDownloaded' } });
  });

  test('of all data keeps only the file of a ready model', async () => {
    controller.downloadModel('text');
    await advanceBySeconds(20);
    await downloadForSeconds(1);

    await context.operations.runExclusively(async () => controller.reset());
    await advanceBySeconds(20);

    expect(controller.getSnapshot()).toMatchObject({ text: { state: 'ready' } });
    expect(context.disk.listPaths('documents/models')).toHaveLength(1);
  });
});
