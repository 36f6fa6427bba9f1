export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('Operation aborted');
  }
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AbortError();
}

export function isAbortError(error: unknown): boolean {
  return error instanceof Error && error.name === 'AbortError';
}
