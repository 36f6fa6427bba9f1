import { lightFormat } from 'date-fns/lightFormat';

import { FORMAT_NAME, FORMAT_VERSION, getRecordsPath, MANIFEST_PATH } from './backupFormat';
import { readRecords } from './backupRepository';
import { BACKUP_TABLES, getPhotoRecords, type RecordsByTable } from './backupTables';
import {
  assertFreeStorage,
  BACKUP_WORK_DIRECTORY,
  mapBatches,
  type BackupContext,
  type BackupTask,
} from './backupTask';

export interface BackupArchive {
  createdAt: Date;
  fileName: string;
  /** In `cacheFiles`. */
  path: string;
  bytes: number;
  photoCount: number;
  /** Photo entries whose file is not on this device. Their records are in the archive. */
  missingPhotoCount: number;
}

const STAGING_DIRECTORY = `${BACKUP_WORK_DIRECTORY}/staging`;

/** Writes the journal as one zip file in the work directory. */
export async function createBackupArchive(
  context: BackupContext,
  task: BackupTask,
): Promise<BackupArchive> {
  const { archiver, cacheFiles, clock, database, documentFiles } = context;
  const createdAt = clock.getCurrentTime();

  const records: RecordsByTable = new Map();
  for (const table of BACKUP_TABLES) {
    records.set(table, await readRecords(database, table, table.columns, task));
  }
  const photos = getPhotoRecords(records);
  const fileSizes = new Map<string, number>();
  for (const path of photos.flatMap((photo) => [photo.localUri, photo.thumbnailUri])) {
    const size = documentFiles.getFileSize(path);
    if (size !== null) fileSizes.set(path, size);
    await task.yieldToEventLoop();
  }
  const texts = await serializeRecords(records, createdAt, task);

  // The archive exists first beside its staged content, and then beside its saved copy.
  const sizes = [...fileSizes.values(), ...[...texts.values()].map((text) => text.length)];
  await assertFreeStorage(context, 2 * sizes.reduce((total, size) => total + size, 0));

  for (const [path, text] of texts) {
    cacheFiles.writeText(`${STAGING_DIRECTORY}/${path}`, text);
    await task.yieldToEventLoop();
  }
  for (const [index, path] of [...fileSizes.keys()].entries()) {
    await cacheFiles.copyFile(documentFiles.getUri(path), `${STAGING_DIRECTORY}/${path}`);
    task.reportProgress('collecting', (index + 1) / fileSizes.size);
    await task.yieldToEventLoop();
  }

  const fileName = `dental-photo-journal-${lightFormat(createdAt, 'yyyy-MM-dd-HHmmss')}.zip`;
  const path = `${BACKUP_WORK_DIRECTORY}/${fileName}`;
  await archiver.createArchive(cacheFiles.getUri(STAGING_DIRECTORY), cacheFiles.getUri(path), {
    signal: task.signal,
    onProgress: (progress) => task.reportProgress('archiving', progress),
  });
  cacheFiles.deletePath(STAGING_DIRECTORY);
  await assertEntriesArchived(context, path, [...texts.keys(), ...fileSizes.keys()]);
  await task.yieldToEventLoop();

  const photoCount = photos.filter(({ localUri }) => fileSizes.has(localUri)).length;
  const bytes = cacheFiles.getFileSize(path) ?? 0;
  const missingPhotoCount = photos.length - photoCount;
  return { createdAt, fileName, path, bytes, photoCount, missingPhotoCount };
}

/** Returns the content of each JSON file by path. A record is one line. */
async function serializeRecords(
  records: RecordsByTable,
  createdAt: Date,
  task: BackupTask,
): Promise<Map<string, string>> {
  const tables = BACKUP_TABLES.map(({ name }) => name);
  const manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, tables };
  const texts = new Map([[MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`]]);
  for (const [{ name }, tableRecords] of records) {
    const lines = await mapBatches(tableRecords, task, (record) => `\n  ${JSON.stringify(record)}`);
    texts.set(getRecordsPath(name), `[${lines.join(',')}\n]\n`);
  }
  return texts;
}

/** The system may empty the cache while it is being archived, which the archiver cannot notice. */
async function assertEntriesArchived(
  { archiver, cacheFiles }: BackupContext,
  archivePath: string,
  expectedPaths: string[],
): Promise<void> {
  const entries = await archiver.listEntries(cacheFiles.getUri(archivePath));
  const entryPaths = new Set(entries.map(({ path }) => path));
  const missingPath = expectedPaths.find((path) => !entryPaths.has(path));
  if (missingPath) throw new Error(`Archive lacks a staged file: path=${missingPath}`);
}
