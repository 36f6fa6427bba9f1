import { startLoopbackHub } from '../../apps/mobile/test/modelAssets/startLoopbackHub';
import { createSyntheticModel } from '../../apps/mobile/test/modelAssets/syntheticModels';
import { compareManifestWithHub } from './compareManifestWithHub';

const model = createSyntheticModel('text', 100);
const changeFile = (changes) => ({ ...model, files: [{ ...model.files[0], ...changes }] });

let hub;
beforeAll(async () => {
  hub = await startLoopbackHub([model]);
});
afterAll(() => hub.close());

test('a manifest that matches the listing has no differences', async () => {
  expect(await compareManifestWithHub(hub.url, [model])).toEqual([]);
});

test.each([
  ['Size differs', changeFile({ bytes: 101 })],
  ['Digest differs', changeFile({ sha256: 'f'.repeat(64) })],
  ['File not listed', changeFile({ name: 'other.gguf' })],
  ['No listing', { ...model, revision: 'unknown' }],
])('reports "%s"', async (expectedText, changedModel) => {
  expect(await compareManifestWithHub(hub.url, [changedModel])).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
