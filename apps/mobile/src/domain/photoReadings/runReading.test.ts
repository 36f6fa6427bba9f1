import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { createFakeJpeg } from '../../../dev/fakes/fakeImage';
import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { createSharedState } from '../../createSharedState';
import { readings } from '../../database/schema/photoReadings';
import { MODEL_MANIFEST } from '../modelAssets/modelManifest';
import { getReading } from './readingRepository';
import { summarizeReading } from './readingText';
import { runReading } from './runReading';

async function setUpReading(installedKinds = ['vision', 'text']) {
  const context = await createFakeContext();
  const { modelRuntime, systemModel } = context;
  for (const model of [systemModel, modelRuntime.visionModel, modelRuntime.textModel])
    model.wordIntervalMs = 0;
  context.modelFiles.installModels(installedKinds);
  const sharedState = createSharedState(context);
  const photo = seedPhoto(context);
  const controller = new AbortController();

  async function readPhoto(options = {}) {
    const readingId = await runReading(sharedState, photo, {
      signal: controller.signal,
      onStageChange: () => undefined,
      onDescriptionChange: () => undefined,
      ...options,
    });
    return readingId && getReading(context.database, readingId);
  }
  const listRows = () => context.database.select().from(readings).all();
  return { ...context, photo, controller, readPhoto, listRows };
}

/** Runs `action` when the vision step has finished. */
const createDescribingListener = (action) => ({
  onStageChange: (stage) => stage.name === 'describing' && action(),
});

test('a reading is saved with its labels, selection and models', async () => {
  const { readPhoto } = await setUpReading(['vision']);

  expect(await readPhoto()).toMatchObject({
    status: 'done',
    visionLabels: ['gumErythema', 'toothDeposit'],
    description: expect.stringContaining('may look red'),
    conditionCode: 'K05.10',
    careTask: 'Clean between your teeth once a day',
    questions: ['Are my gums inflamed, and would a cleaning help?'],
    textEngine: 'system',
    visionModelId: MODEL_MANIFEST.vision.id,
  });
});

test('on-device answers are off by default', async () => {
  const { settings } = await setUpReading();

  expect(settings.getSnapshot().onDeviceAnswers).toBe(false);
});

test('a reading uses the system model while on-device answers are off', async () => {
  const { readPhoto } = await setUpReading();

  expect(await readPhoto()).toMatchObject({ textEngine: 'system' });
});

test('without a system model, vision is released before the downloaded text model loads', async () => {
  const { readPhoto, systemModel, modelRuntime } = await setUpReading();
  systemModel.setAvailable(false);

  expect(await readPhoto()).toMatchObject({
    textEngine: 'downloaded',
    textModelId: MODEL_MANIFEST.text.id,
  });
  expect(modelRuntime.memoryEvents).toEqual([
    'load vision',
    'release vision',
    'load text',
    'release text',
  ]);
});

test.each([
  ['vision', ['text']],
  ['text', ['vision']],
])('a missing %s model saves nothing', async (_, installedKinds) => {
  const { readPhoto, systemModel, listRows } = await setUpReading(installedKinds);
  systemModel.setAvailable(false);

  expect(await readPhoto()).toBeNull();
  expect(listRows()).toEqual([]);
});

test('an 8000 x 6000 photo is downscaled before inference', async () => {
  const { readPhoto, disk, photo, imageProcessor, modelRuntime } = await setUpReading();
  disk.writeFile(`documents/${photo.localUri}`, createFakeJpeg({ width: 8000, height: 6000 }));

  await readPhoto();

  expect(imageProcessor.requests).toMatchObject([{ maxLongEdge: 768 }]);
  expect(modelRuntime.visionModel.requests[0].imageUri).toContain('cache/images/');
});

test('the downscaled copy is deleted after inference', async () => {
  const { readPhoto, disk, photo } = await setUpReading();
  disk.writeFile(`documents/${photo.localUri}`, createFakeJpeg({ width: 8000, height: 6000 }));

  await readPhoto();

  expect(disk.listPaths('cache')).toEqual([]);
});

test.each(['notMouth', 'unclear'])('photoSubject=%s names no condition', async (photoSubject) => {
  const { readPhoto, modelRuntime } = await setUpReading();
  modelRuntime.setObservation(['toothDarkSpot'], photoSubject);

  expect(await readPhoto()).toMatchObject({
    photoSubject,
    visionLabels: [],
    conditionName: null,
    questions: [],
  });
});

test('with no labels no text model runs', async () => {
  const { readPhoto, modelRuntime, systemModel } = await setUpReading();
  modelRuntime.setObservation([]);

  await readPhoto();

  expect(systemModel.requests).toEqual([]);
});

test('with no labels a general task and question are offered', async () => {
  const { readPhoto, modelRuntime } = await setUpReading();
  modelRuntime.setObservation([]);

  const reading = await readPhoto();

  expect(reading).toMatchObject({
    conditionName: null,
    careTask: expect.any(String),
    questions: [expect.any(String)],
  });
});

test('with no labels the summary says that a photo can miss problems', async () => {
  const { readPhoto, modelRuntime } = await setUpReading();
  modelRuntime.setObservation([]);

  const reading = await readPhoto();

  expect(summarizeReading(reading)).toContain('can miss problems');
});

test('a refusal falls back to the downloaded text model', async () => {
  const { readPhoto, systemModel } = await setUpReading();
  Object.assign(systemModel, { text: 'The gums may look red. More', ending: 'error' });

  expect(await readPhoto()).toMatchObject({
    status: 'done',
    textEngine: 'downloaded',
  });
});

test('a refusal discards the partial text', async () => {
  const { readPhoto, systemModel } = await setUpReading();
  Object.assign(systemModel, { text: 'The gums may look red. More', ending: 'error' });
  const onDescriptionChange = jest.fn();

  await readPhoto({ onDescriptionChange });

  expect(onDescriptionChange.mock.calls.slice(0, 2)).toEqual([['The gums may look red.'], ['']]);
});

test('a refusal without a downloaded text model fails the reading', async () => {
  const { readPhoto, systemModel, modelRuntime } = await setUpReading(['vision']);
  systemModel.ending = 'error';
  modelRuntime.setObservation(['softTissueLump']);

  const reading = await readPhoto();

  expect(reading).toMatchObject({ status: 'failed', failureReason: 'refused' });
});

test('a reading that failed by refusal still reports a lump', async () => {
  const { readPhoto, systemModel, modelRuntime } = await setUpReading(['vision']);
  systemModel.ending = 'error';
  modelRuntime.setObservation(['softTissueLump']);

  const reading = await readPhoto();

  expect(summarizeReading(reading)).toBe('Have a dentist look at this');
});

test('a model crash fails the reading', async () => {
  const { readPhoto, modelRuntime } = await setUpReading();
  modelRuntime.visionModel.ending = 'error';

  expect(await readPhoto()).toMatchObject({ status: 'failed', failureReason: 'modelError' });
});

test('a model crash releases the model', async () => {
  const { readPhoto, modelRuntime } = await setUpReading();
  modelRuntime.visionModel.ending = 'error';

  await readPhoto();

  expect(modelRuntime.memoryEvents).toEqual(['load vision', 'release vision']);
});

test('a missing photo file fails the reading without loading a model', async () => {
  const { readPhoto, documentFiles, photo, modelRuntime } = await setUpReading();
  documentFiles.deletePath(photo.localUri);

  expect(await readPhoto()).toMatchObject({ status: 'failed', failureReason: 'unreadablePhoto' });
  expect(modelRuntime.memoryEvents).toEqual([]);
});

test('entering the background fails the reading', async () => {
  const { readPhoto, appLifecycle, systemModel } = await setUpReading();
  systemModel.setAvailable(false);

  const reading = await readPhoto({
    onDescriptionChange: () => appLifecycle.setState('background'),
  });

  expect(reading).toMatchObject({ status: 'failed', failureReason: 'background' });
});

test('entering the background releases the model', async () => {
  const { readPhoto, appLifecycle, systemModel, modelRuntime } = await setUpReading();
  systemModel.setAvailable(false);

  await readPhoto({
    onDescriptionChange: () => appLifecycle.setState('background'),
  });

  expect(modelRuntime.memoryEvents.at(-1)).toBe('release text');
});

test('cancelling saves nothing', async () => {
  const { readPhoto, controller, listRows } = await setUpReading();

  await expect(readPhoto(createDescribingListener(() => controller.abort()))).rejects.toThrow(
    'aborted',
  );

  expect(listRows()).toEqual([]);
});

test('cancelling does not fall back to another model', async () => {
  const { readPhoto, controller, modelRuntime } = await setUpReading();

  await expect(readPhoto(createDescribingListener(() => controller.abort()))).rejects.toThrow(
    'aborted',
  );

  expect(modelRuntime.memoryEvents).not.toContain('load text');
});

test('readings from two windows never hold two models at once', async () => {
  const { readPhoto, modelRuntime } = await setUpReading();

  await Promise.all([readPhoto(), readPhoto()]);

  expect(modelRuntime.memoryEvents).toEqual([
    'load vision',
    'release vision',
    'load vision',
    'release vision',
  ]);
});
