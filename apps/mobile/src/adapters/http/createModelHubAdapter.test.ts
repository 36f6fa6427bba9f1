import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { createNodeModelFileStore } from '../../../test/modelAssets/createNodeModelFileStore';
import { startLoopbackHub } from '../../../test/modelAssets/startLoopbackHub';
import { createSyntheticModel, generateContent } from '../../../test/modelAssets/syntheticModels';
import { waitForModel } from '../../../test/modelAssets/waitForModel';
import { createModelAssetController } from '../../domain/modelAssets/modelAssetController';
import { createModelHubAdapter } from './createModelHubAdapter';

const STALL_TIMEOUT_MS = 2000;
const manifest = {
  vision: createSyntheticModel('vision', 20_000_000, 1000),
  text: createSyntheticModel('text', 2052),
};

let hub;
let directory;

beforeEach(async () => {
  hub = await startLoopbackHub(Object.values(manifest));
  directory = mkdtempSync(path.join(tmpdir(), 'models-'));
});

afterEach(async () => {
  await hub.close();
  rmSync(directory, { recursive: true });
});

async function launchController(appManifest = manifest) {
  const context = {
    ...(await createFakeContext()),
    modelFiles: createNodeModelFileStore(directory),
    modelHub: createModelHubAdapter(hub.url, STALL_TIMEOUT_MS),
  };
  return createModelAssetController(context, appManifest);
}

function downloadModel(controller, kind = 'text') {
  controller.downloadModel(kind);
  return waitForModel(controller, kind);
}

function storePartialFile(byteCount) {
  writeFileSync(
    path.join(directory, 'text.gguf.partial'),
    Buffer.concat([...generateContent(0, byteCount)]),
  );
}

const listStartBytes = () => hub.requestedRanges.map((range) => range.startByte);

test('a model with two files is fetched in ranges of 16 MiB and verified', async () => {
  const asset = await downloadModel(await launchController(), 'vision');

  expect(asset.state).toBe('ready');
  expect(hub.requestedRanges).toEqual([
    { fileName: 'vision.gguf', startByte: 0, endByte: 16_777_215 },
    { fileName: 'vision.gguf', startByte: 16_777_216, endByte: 19_999_999 },
    { fileName: 'projector.gguf', startByte: 0, endByte: 999 },
  ]);
  expect(readdirSync(directory)).toEqual(['projector.gguf', 'vision.gguf']);
});

test('a connection that drops at byte 400 resumes at 400', async () => {
  hub.behaviors.push({ dropsAtByte: 400 });

  const asset = await downloadModel(await launchController());

  expect(asset.state).toBe('ready');
  expect(listStartBytes()).toEqual([0, 400]);
});

test('a read that stalls at byte 700 times out and resumes at 700', async () => {
  hub.behaviors.push({ stallsAtByte: 700 });

  const asset = await downloadModel(await launchController());

  expect(asset.state).toBe('ready');
  expect(listStartBytes()).toEqual([0, 700]);
});

test('with 516 bytes stored, a hub that ignores Range leaves 2,052 bytes and not 2,568', async () => {
  storePartialFile(516);
  hub.behaviors.push({ ignoresRange: true });

  await downloadModel(await launchController());

  expect(createNodeModelFileStore(directory).getFileSize('text.gguf')).toBe(2052);
});

test('status 200 with Content-Range and only the slice is appended at the right offset', async () => {
  storePartialFile(516);
  hub.behaviors.push({ status: 200 });

  const asset = await downloadModel(await launchController());

  expect(asset.state).toBe('ready');
  expect(hub.sentBytes).toBe(2052 - 516);
});

test('any stored prefix and any form of response give the verified file', async () => {
  const controller = await launchController();
  const behaviors = fc.constantFrom({}, { status: 200 }, { ignoresRange: true });

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: 2051 }),
      behaviors,
      async (storedBytes, behavior) => {
        controller.deleteModel('text');
        storePartialFile(storedBytes);
        hub.behaviors.push(behavior);

        expect((await downloadModel(controller)).state).toBe('ready');
      },
    ),
    { numRuns: 30 },
  );
});

test.each([
  [404, 'notFound'],
  [403, 'hubError'],
  [503, 'hubError'],
])('status %i fails with the reason %s', async (status, failureReason) => {
  hub.behaviors.push({ status });

  expect(await downloadModel(await launchController())).toMatchObject({
    state: 'failed',
    failureReason,
  });
});

test('Retry after a server error keeps the stored bytes', async () => {
  hub.behaviors.push({ dropsAtByte: 400 }, { status: 500 });
  const controller = await launchController();
  await downloadModel(controller);

  expect((await downloadModel(controller)).state).toBe('ready');
  expect(listStartBytes()).toEqual([0, 400, 400]);
});

test('a digest mismatch fails and leaves no file', async () => {
  hub.behaviors.push({ isCorrupt: true });

  const asset = await downloadModel(await launchController());

  expect(asset).toMatchObject({ state: 'failed', failureReason: 'digestMismatch' });
  expect(readdirSync(directory)).toEqual([]);
});

test('Retry after a corrupt second file does not fetch the first again', async () => {
  hub.behaviors.push({}, {}, { isCorrupt: true });
  const controller = await launchController();
  await downloadModel(controller, 'vision');
  hub.sentBytes = 0;

  expect((await downloadModel(controller, 'vision')).state).toBe('ready');
  expect(hub.sentBytes).toBe(1000);
});

test.each([[{}], [{ ignoresRange: true }]])(
  'a size that differs from the manifest fails before any byte is stored (%j)',
  async (behavior) => {
    hub.behaviors.push(behavior);
    const controller = await launchController({
      ...manifest,
      text: createSyntheticModel('text', 2000),
    });

    expect(await downloadModel(controller)).toMatchObject({
      failureReason: 'sizeMismatch',
      storedBytes: 0,
    });
  },
);

test('a pause during a stalled read resumes at the stored byte', async () => {
  hub.behaviors.push({ stallsAtByte: 700 });
  const controller = await launchController();
  controller.downloadModel('text');
  await waitForModel(controller, 'text', (asset) => asset.storedBytes === 700);

  controller.pauseDownload('text');

  expect((await downloadModel(controller)).state).toBe('ready');
  expect(listStartBytes()).toEqual([0, 700]);
});
