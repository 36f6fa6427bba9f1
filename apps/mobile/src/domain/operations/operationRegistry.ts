import { AbortError } from './abortError';

/** Tracks the asynchronous work of all windows, so that Delete All can stop it first. */
export interface OperationRegistry {
  /** Runs `operation` with a signal that aborts with `callerSignal` or on `runExclusively`. */
  runOperation<Result>(
    operation: (signal: AbortSignal) => Promise<Result>,
    callerSignal?: AbortSignal,
  ): Promise<Result>;
  /** Aborts and awaits all operations, then runs `task`. New operations reject until it ends. */
  runExclusively(task: () => Promise<void>): Promise<void>;
}

export function createOperationRegistry(): OperationRegistry {
  const runningOperations = new Map<AbortController, Promise<unknown>>();
  let isLocked = false;

  return {
    async runOperation(operation, callerSignal) {
      if (isLocked || callerSignal?.aborted) throw new AbortError();
      const controller = new AbortController();
      const abortOperation = (): void => controller.abort();
      callerSignal?.addEventListener('abort', abortOperation);
      try {
        const result = operation(controller.signal);
        runningOperations.set(controller, result);
        return await result;
      } finally {
        runningOperations.delete(controller);
        callerSignal?.removeEventListener('abort', abortOperation);
      }
    },
    async runExclusively(task) {
      isLocked = true;
      try {
        for (const controller of runningOperations.keys()) controller.abort();
        await Promise.allSettled(runningOperations.values());
        await task();
      } finally {
        isLocked = false;
      }
    },
  };
}
