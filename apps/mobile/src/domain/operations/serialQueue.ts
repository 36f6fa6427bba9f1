export interface SerialQueue {
  /** Runs `task` after all earlier tasks have settled. */
  run<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  /** Aborts the signal of the running and the waiting tasks. Each of them still runs. */
  abortAll(): void;
}

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let abortController = new AbortController();

  return {
    run(task) {
      const { signal } = abortController;
      const result = lastTask.then(() => task(signal));
      lastTask = Promise.allSettled([result]);
      return result;
    },
    abortAll() {
      abortController.abort();
      abortController = new AbortController();
    },
  };
}
