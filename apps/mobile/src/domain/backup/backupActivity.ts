import { isStorageFullError } from '../storage/isStorageFullError';
import { BackupError, type BackupFailure } from './backupError';
import type { BackupStage } from './backupTask';
import type { BackupArchive } from './createBackupArchive';
import type { RestoreSummary } from './planRestore';

export type BackupDirection = 'backup' | 'restore';

export type BackupActivity =
  | { status: 'idle' }
  | { status: 'running'; stage: BackupStage; percent: number }
  | { status: 'cancelling' }
  | { status: 'saved' | 'readyToShare'; archive: BackupArchive }
  | { status: 'reviewing' | 'restored'; summary: RestoreSummary }
  | { status: 'failed'; direction: BackupDirection; failure: BackupFailure };

export const IDLE_ACTIVITY: BackupActivity = { status: 'idle' };

/** The part of the progress bar that each stage fills. */
const PERCENT_RANGES: Record<BackupStage, [start: number, end: number]> = {
  collecting: [0, 35],
  archiving: [35, 85],
  saving: [85, 100],
  extracting: [0, 100],
  restoring: [0, 100],
};

export function getOverallPercent(stage: BackupStage, progress: number): number {
  const [start, end] = PERCENT_RANGES[stage];
  return Math.floor(start + (end - start) * progress);
}

export function toBackupFailure(error: unknown): BackupFailure {
  const failure = error instanceof BackupError ? error.failure : null;
  // A destination that is full is the user's drive or cloud account, not this device.
  if (failure?.reason !== 'destinationFailed' && isStorageFullError(error)) {
    return { reason: 'storageFull' };
  }
  return failure ?? { reason: 'unknown' };
}
