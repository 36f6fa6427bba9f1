export type ModelHubFailure = 'notFound' | 'hubError' | 'connection' | 'sizeMismatch';

export class ModelHubError extends Error {
  override readonly name = 'ModelHubError';
  readonly reason: ModelHubFailure;

  constructor(reason: ModelHubFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}

export interface RangeRequest {
  repo: string;
  revision: string;
  fileName: string;
  /** The expected size of the whole file. */
  fileBytes: number;
  startByte: number;
  /** Inclusive. */
  endByte: number;
}

export interface ModelHub {
  /**
   * Passes consecutive chunks of the file to `onChunk`, beginning exactly at `startByte`. The hub
   * may stop before `endByte` or continue to the end of the file. No chunk follows an abort.
   * Rejects with a `ModelHubError`, or with the error that `onChunk` threw.
   */
  readRange(
    request: RangeRequest,
    onChunk: (chunk: Uint8Array) => void,
    signal: AbortSignal,
  ): Promise<void>;
}
