import { AbortError } from './abortError';
import { createOperationRegistry } from './operationRegistry';

const waitForAbort = (signal) =>
  new Promise((resolve) => signal.addEventListener('abort', () => setTimeout(resolve, 1)));

test('an exclusive task starts only after the aborted operations have ended', async () => {
  const operations = createOperationRegistry();
  const events = [];
  void operations.runOperation(async (signal) => {
    await waitForAbort(signal);
    events.push('operation ended');
  });

  await operations.runExclusively(async () => events.push('task started'));

  expect(events).toEqual(['operation ended', 'task started']);
});

test('an operation started during an exclusive task is rejected', async () => {
  const operations = createOperationRegistry();

  const task = operations.runExclusively(() => operations.runOperation(async () => undefined));

  await expect(task).rejects.toThrow(AbortError);
});

test('operations run again after an exclusive task has failed', async () => {
  const operations = createOperationRegistry();
  await operations.runExclusively(() => Promise.reject(new Error('Fault'))).catch(() => undefined);

  expect(await operations.runOperation(async () => 'result')).toBe('result');
});

test("the caller's signal aborts the operation", async () => {
  const caller = new AbortController();
  const result = createOperationRegistry().runOperation(async (signal) => {
    await waitForAbort(signal);
    return signal.aborted;
  }, caller.signal);

  caller.abort();

  expect(await result).toBe(true);
});
