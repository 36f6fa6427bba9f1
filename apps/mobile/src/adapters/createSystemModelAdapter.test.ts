import { AppleFoundationModels } from '@react-native-ai/apple';

import { createEmitter } from '../services/subscription';
import { createSystemModelAdapter } from './createSystemModelAdapter';

jest.mock('@react-native-ai/apple', () => ({ AppleFoundationModels: {} }));

const createRequest = (signal) => ({
  instructions: 'Instructions',
  prompt: 'Prompt',
  maxTokenCount: 50,
  signal,
});

async function startStream() {
  const events = {
    onStreamUpdate: createEmitter(),
    onStreamComplete: createEmitter(),
    onStreamError: createEmitter(),
  };
  for (const [name, emitter] of Object.entries(events)) {
    AppleFoundationModels[name] = (listener) => ({ remove: emitter.subscribe(listener) });
  }
  Object.assign(AppleFoundationModels, { generateStream: () => 'own', cancelStream: jest.fn() });
  const controller = new AbortController();
  const textDeltas = [];
  const result = createSystemModelAdapter().streamText(
    createRequest(controller.signal),
    (textDelta) => textDeltas.push(textDelta),
  );
  await new Promise(setImmediate);
  return { ...events, controller, textDeltas, result };
}

test('cumulative updates of its own stream become deltas', async () => {
  const stream = await startStream();

  stream.onStreamUpdate.emit({ streamId: 'own', content: 'Floss' });
  stream.onStreamUpdate.emit({ streamId: 'other', content: 'Unrelated text' });
  stream.onStreamUpdate.emit({ streamId: 'own', content: 'Floss daily.' });
  stream.onStreamComplete.emit({ streamId: 'own' });
  await stream.result;

  expect(stream.textDeltas).toEqual(['Floss', ' daily.']);
});

test('an abort rejects without waiting for an event', async () => {
  const stream = await startStream();

  stream.controller.abort();

  await expect(stream.result).rejects.toThrow('aborted');
});

test('an abort cancels the stream', async () => {
  const stream = await startStream();

  stream.controller.abort();
  await Promise.allSettled([stream.result]);

  expect(AppleFoundationModels.cancelStream).toHaveBeenCalledWith('own');
});

test('an abort drops the text that still arrives', async () => {
  const stream = await startStream();

  stream.controller.abort();
  stream.onStreamUpdate.emit({ streamId: 'own', content: 'Late' });
  await Promise.allSettled([stream.result]);

  expect(stream.textDeltas).toEqual([]);
});

test('an error event rejects', async () => {
  const stream = await startStream();

  stream.onStreamError.emit({ streamId: 'own', error: 'May contain sensitive content' });

  await expect(stream.result).rejects.toThrow('May contain sensitive content');
});

test('an error that is emitted before generateStream returns rejects', async () => {
  const errorListeners = [];
  const subscription = { remove: () => undefined };
  Object.assign(AppleFoundationModels, {
    onStreamUpdate: () => subscription,
    onStreamComplete: () => subscription,
    onStreamError(listener) {
      errorListeners.push(listener);
      return subscription;
    },
    // React Native schedules an event for the listeners that exist when it is emitted.
    generateStream() {
      errorListeners.forEach((listener) =>
        setImmediate(listener, { streamId: 'own', error: 'Model is not available' }),
      );
      return 'own';
    },
  });

  const result = createSystemModelAdapter().streamText(
    createRequest(new AbortController().signal),
    () => undefined,
  );

  await expect(result).rejects.toThrow('Model is not available');
});

test('guided JSON passes the schema', async () => {
  AppleFoundationModels.generateText = jest.fn(async () => [{ type: 'text', text: '{}' }]);
  const schema = { type: 'object' };

  await createSystemModelAdapter().generateJson({
    ...createRequest(new AbortController().signal),
    schema,
  });

  expect(AppleFoundationModels.generateText.mock.calls[0][1]).toEqual({ schema, maxTokens: 50 });
});

test('guided JSON returns the text part', async () => {
  AppleFoundationModels.generateText = jest.fn(async () => [{ type: 'text', text: '{}' }]);
  const schema = { type: 'object' };

  const output = await createSystemModelAdapter().generateJson({
    ...createRequest(new AbortController().signal),
    schema,
  });

  expect(output).toBe('{}');
});
