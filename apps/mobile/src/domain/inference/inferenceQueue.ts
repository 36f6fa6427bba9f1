import type { DomainContext } from '../domainContext';
import { AbortError, throwIfAborted } from '../operations/abortError';

/** Runs the inference of all windows one task at a time, since two models do not fit in memory. */
export interface InferenceQueue {
  /**
   * `task` must release its models before it settles. Its signal aborts with `callerSignal`, and
   * when the app enters the background; the latter rejects with `InferenceInterruptedError`.
   */
  runInference<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
    callerSignal: AbortSignal,
  ): Promise<Result>;
}

export class InferenceInterruptedError extends Error {
  override readonly name = 'InferenceInterruptedError';

  constructor() {
    super('Inference interrupted: lifecycleState=background');
  }
}

const KEEP_AWAKE_TAG = 'inference';

function waitForTasks(previousTasks: Promise<unknown>, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new AbortError()));
    void previousTasks.then(resolve);
  });
}

export function createInferenceQueue({
  appLifecycle,
  keepAwake,
}: Pick<DomainContext, 'appLifecycle' | 'keepAwake'>): InferenceQueue {
  let queuedTasks: Promise<unknown> = Promise.resolve();

  async function runWhileAwake<Result>(
    task: (signal: AbortSignal) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    await keepAwake.activate(KEEP_AWAKE_TAG);
    try {
      throwIfAborted(signal);
      return await task(signal);
    } finally {
      await keepAwake.deactivate(KEEP_AWAKE_TAG);
    }
  }

  return {
    async runInference(task, callerSignal) {
      throwIfAborted(callerSignal);
      if (appLifecycle.getState() === 'background') throw new InferenceInterruptedError();
      const controller = new AbortController();
      const abortTask = (): void => controller.abort();
      callerSignal.addEventListener('abort', abortTask);
      const unsubscribe = appLifecycle.subscribe((state) => {
        if (state === 'background') abortTask();
      });

      const result = waitForTasks(queuedTasks, controller.signal).then(() =>
        runWhileAwake(task, controller.signal),
      );
      // A task that is cancelled while waiting settles early, so its successor awaits both.
      queuedTasks = Promise.allSettled([queuedTasks, result]).then(() => undefined);
      try {
        return await result;
      } catch (error) {
        throwIfAborted(callerSignal);
        throw controller.signal.aborted ? new InferenceInterruptedError() : error;
      } finally {
        callerSignal.removeEventListener('abort', abortTask);
        unsubscribe();
      }
    },
  };
}
