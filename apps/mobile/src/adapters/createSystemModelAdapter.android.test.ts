import { createSystemModelAdapter } from './createSystemModelAdapter';

jest.mock('@react-native-ai/apple', () => {
  throw new Error('NativeAppleLLM could not be found');
});

test('Android has no system model, and never imports the Apple library', async () => {
  expect(await createSystemModelAdapter().isAvailable()).toBe(false);
});
