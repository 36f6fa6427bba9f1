import { initLlama } from 'llama.rn';

import { createModelRuntimeAdapter } from './createModelRuntimeAdapter';

jest.mock('llama.rn', () => ({ initLlama: jest.fn() }));

const visionFiles = {
  weightsUri: 'file:///App%20Data/vision.gguf',
  projectorUri: 'file:///App%20Data/projector.gguf',
};
const createRequest = (signal = new AbortController().signal) => ({
  instructions: 'Instructions',
  prompt: 'Prompt',
  maxTokenCount: 50,
  signal,
});

function mockContext(overrides = {}) {
  const context = {
    initMultimodal: jest.fn(async () => true),
    completion: jest.fn(async () => ({ text: '<think></think>{}', content: '{}' })),
    stopCompletion: jest.fn(),
    release: jest.fn(async () => undefined),
    ...overrides,
  };
  initLlama.mockResolvedValue(context);
  return context;
}

test('the weights are loaded from the decoded path into a fixed context', async () => {
  mockContext();

  await createModelRuntimeAdapter().loadModel(visionFiles);

  expect(initLlama).toHaveBeenLastCalledWith(
    expect.objectContaining({ model: '/App Data/vision.gguf', n_ctx: 2048, ctx_shift: false }),
  );
});

test('the projector is loaded from the decoded path with an image token limit', async () => {
  const context = mockContext();

  await createModelRuntimeAdapter().loadModel(visionFiles);

  expect(context.initMultimodal).toHaveBeenCalledWith(
    expect.objectContaining({ path: '/App Data/projector.gguf', image_max_tokens: 512 }),
  );
});

test('a projector that fails to load releases the model', async () => {
  const context = mockContext({ initMultimodal: async () => false });

  await expect(createModelRuntimeAdapter().loadModel(visionFiles)).rejects.toThrow(
    'initMultimodal failed',
  );
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('JSON is requested with the schema, without thinking', async () => {
  const context = mockContext();
  const model = await createModelRuntimeAdapter().loadModel(visionFiles);
  const schema = { type: 'object' };

  await model.generateJson({
    ...createRequest(),
    schema,
  });

  const [params] = context.completion.mock.calls[0];
  expect(params).toMatchObject({
    enable_thinking: false,
    n_predict: 50,
    response_format: { type: 'json_schema', json_schema: { schema } },
  });
});

test('JSON is requested with the image path', async () => {
  const context = mockContext();
  const model = await createModelRuntimeAdapter().loadModel(visionFiles);

  await model.generateJson({
    ...createRequest(),
    schema: { type: 'object' },
    imageUri: 'file:///photo.jpg',
  });

  const [params] = context.completion.mock.calls[0];
  expect(params.messages[1].content[0]).toEqual({
    type: 'image_url',
    image_url: { url: '/photo.jpg' },
  });
});

test('JSON is read from content, which has no thinking tags', async () => {
  mockContext();
  const model = await createModelRuntimeAdapter().loadModel(visionFiles);
  const schema = { type: 'object' };

  const output = await model.generateJson({
    ...createRequest(),
    schema,
  });

  expect(output).toBe('{}');
});

test('an abort stops the completion', async () => {
  const controller = new AbortController();
  const context = mockContext({
    async completion() {
      controller.abort();
      return { content: '' };
    },
  });
  const model = await createModelRuntimeAdapter().loadModel({ ...visionFiles, projectorUri: null });

  await expect(model.streamText(createRequest(controller.signal), jest.fn())).rejects.toThrow(
    'aborted',
  );

  expect(context.stopCompletion).toHaveBeenCalled();
});

test('an abort drops the tokens that still arrive', async () => {
  const controller = new AbortController();
  mockContext({
    async completion(_, onToken) {
      onToken({ token: 'Before' });
      controller.abort();
      onToken({ token: 'After' });
      return { content: 'BeforeAfter' };
    },
  });
  const model = await createModelRuntimeAdapter().loadModel({ ...visionFiles, projectorUri: null });
  const onTextDelta = jest.fn();

  await expect(model.streamText(createRequest(controller.signal), onTextDelta)).rejects.toThrow(
    'aborted',
  );

  expect(onTextDelta.mock.calls).toEqual([['Before']]);
});
