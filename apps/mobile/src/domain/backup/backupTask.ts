import type { DomainContext } from '../domainContext';
import type { YieldPoint } from '../operations/createYieldPoint';
import { runIgnoringFailure } from '../operations/runIgnoringFailure';
import { BackupError } from './backupError';

export type BackupContext = Pick<
  DomainContext,
  'archiver' | 'cacheFiles' | 'clock' | 'database' | 'deviceInfo' | 'documentFiles'
>;

export type BackupStage = 'collecting' | 'archiving' | 'saving' | 'extracting' | 'restoring';

/** What the steps of one backup or restore share. */
export interface BackupTask {
  signal: AbortSignal;
  yieldToEventLoop: YieldPoint;
  /** `progress` is from 0 to 1 within `stage`. */
  reportProgress: (stage: BackupStage, progress: number) => void;
}

/** In the cache. It is deleted after each task, and at launch in case the process was killed. */
export const BACKUP_WORK_DIRECTORY = 'backup';

/** Rows that are read, validated or encoded between two yield points. */
export const BATCH_SIZE = 100;

/** Left free, so that the database can still be written. */
const STORAGE_RESERVE_BYTES = 20e6;

export function deleteWorkFiles({ cacheFiles }: Pick<BackupContext, 'cacheFiles'>): void {
  // After a failure the next launch deletes them.
  void runIgnoringFailure(() => cacheFiles.deletePath(BACKUP_WORK_DIRECTORY));
}

export async function assertFreeStorage(
  { deviceInfo }: Pick<BackupContext, 'deviceInfo'>,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await deviceInfo.getFreeStorageBytes();
  const missingBytes = requiredBytes + STORAGE_RESERVE_BYTES - freeBytes;
  if (missingBytes > 0) throw new BackupError({ reason: 'insufficientStorage', missingBytes });
}

/** `Array.prototype.map` with a yield point before each batch. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  { yieldToEventLoop }: BackupTask,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index % BATCH_SIZE === 0) await yieldToEventLoop();
    results.push(mapItem(item, index));
  }
  return results;
}
