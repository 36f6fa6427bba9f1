import { ModelHubError } from '../../services/modelHub';
import { isStorageFullError } from '../storage/isStorageFullError';
import type { FailureReason } from './modelAsset';

export class ModelDownloadError extends Error {
  override readonly name = 'ModelDownloadError';
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof ModelDownloadError || error instanceof ModelHubError) return error.reason;
  return isStorageFullError(error) ? 'insufficientStorage' : 'fileSystem';
}
