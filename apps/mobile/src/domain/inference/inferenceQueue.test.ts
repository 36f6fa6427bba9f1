import { createFakeAppLifecycle } from '../../../dev/fakes/createFakeAppLifecycle';
import { createFakeKeepAwake } from '../../../dev/fakes/createFakeKeepAwake';
import { flushPromises } from '../../../test/flushPromises';
import { AbortError } from '../operations/abortError';
import { createInferenceQueue, InferenceInterruptedError } from './inferenceQueue';

function setUpQueue() {
  const appLifecycle = createFakeAppLifecycle();
  const keepAwake = createFakeKeepAwake();
  const queue = createInferenceQueue({ appLifecycle, keepAwake });

  async function enqueueTask() {
    const task = { isStarted: false, controller: new AbortController() };
    task.outcome = queue
      .runInference(
        (signal) =>
          new Promise((resolve, reject) => {
            Object.assign(task, { isStarted: true, resolve, reject });
            signal.addEventListener('abort', () => reject(new AbortError()));
          }),
        task.controller.signal,
      )
      .catch((error) => error);
    await flushPromises();
    return task;
  }
  return { appLifecycle, keepAwake, enqueueTask };
}

test('a task waits until the previous one has settled, even by failing', async () => {
  const { enqueueTask } = setUpQueue();
  const first = await enqueueTask();
  const second = await enqueueTask();
  expect(second.isStarted).toBe(false);

  first.reject(new Error('Model crashed'));
  await flushPromises();

  expect(second.isStarted).toBe(true);
});

test('a waiting task is cancelled at once', async () => {
  const { enqueueTask } = setUpQueue();
  await enqueueTask();
  const second = await enqueueTask();
  await enqueueTask();

  second.controller.abort();
  await flushPromises();

  expect(await second.outcome).toBeInstanceOf(AbortError);
});

test('the successor of a cancelled task keeps waiting', async () => {
  const { enqueueTask } = setUpQueue();
  await enqueueTask();
  const second = await enqueueTask();
  const third = await enqueueTask();

  second.controller.abort();
  await flushPromises();

  expect([second.isStarted, third.isStarted]).toEqual([false, false]);
});

test('the screen stays awake only while a task runs', async () => {
  const { enqueueTask, keepAwake } = setUpQueue();
  const task = await enqueueTask();
  expect(keepAwake.activeTags.size).toBe(1);

  task.resolve();
  await task.outcome;

  expect(keepAwake.activeTags.size).toBe(0);
});

test('entering the background interrupts running and waiting tasks', async () => {
  const { enqueueTask, appLifecycle } = setUpQueue();
  const running = await enqueueTask();
  const waiting = await enqueueTask();

  appLifecycle.setState('background');

  expect(await running.outcome).toBeInstanceOf(InferenceInterruptedError);
  expect(await waiting.outcome).toBeInstanceOf(InferenceInterruptedError);
});

test('a system prompt does not interrupt a task', async () => {
  const { enqueueTask, appLifecycle } = setUpQueue();
  const task = await enqueueTask();

  appLifecycle.setState('inactive');
  task.resolve('result');

  expect(await task.outcome).toBe('result');
});
