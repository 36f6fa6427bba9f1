/** Starts `task` at once and never rejects, for work that the caller's result does not depend on. */
export async function runIgnoringFailure(task: () => unknown): Promise<void> {
  try {
    await task();
  } catch {
    // Each caller states why its task may fail.
  }
}
