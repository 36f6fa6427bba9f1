import * as z from 'zod/mini';

import type { PickedFile } from '../../services/documentPicker';
import { BackupError } from './backupError';
import {
  FORMAT_VERSION,
  getRecordsPath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
} from './backupFormat';
import { BACKUP_TABLES, PHOTO_TABLE, type RecordsByTable } from './backupTables';
import {
  assertFreeStorage,
  BACKUP_WORK_DIRECTORY,
  mapBatches,
  type BackupContext,
  type BackupTask,
} from './backupTask';
import { getRecordKey, type BackupRecord, type BackupTable } from './defineBackupTable';
import { inspectArchiveEntries, type ArchiveLayout } from './inspectArchiveEntries';

/** A backup that has been extracted and validated. Nothing of it is in the journal yet. */
export interface StagedBackup {
  createdAt: Date;
  records: RecordsByTable;
  hasFile(path: string): boolean;
  getFileUri(path: string): string;
}

/** Ten years of care sessions are about 2 MB. */
export const MAX_JSON_FILE_BYTES = 64e6;

const ARCHIVE_PATH = `${BACKUP_WORK_DIRECTORY}/picked.zip`;
const MANIFEST_DIRECTORY = `${BACKUP_WORK_DIRECTORY}/manifest`;
const STAGING_DIRECTORY = `${BACKUP_WORK_DIRECTORY}/staging`;

export async function stageBackup(
  context: BackupContext,
  file: PickedFile,
  task: BackupTask,
): Promise<StagedBackup> {
  const { archiver, cacheFiles } = context;
  await assertFreeStorage(context, file.size ?? 0);
  cacheFiles.createDirectory(BACKUP_WORK_DIRECTORY);
  await file.importTo(cacheFiles.getUri(ARCHIVE_PATH)).catch(rethrowAs('unreadableSource'));

  const archiveUri = cacheFiles.getUri(ARCHIVE_PATH);
  const entries = await archiver.listEntries(archiveUri).catch(rethrowAs('damagedArchive'));
  const layout = inspectArchiveEntries(entries);
  await assertFreeStorage(context, layout.totalBytes);

  // The manifest comes first, so that a wrong or newer archive is refused without extracting it.
  const entryPaths = [layout.rootPrefix + MANIFEST_PATH];
  await archiver
    .extractArchive(archiveUri, cacheFiles.getUri(MANIFEST_DIRECTORY), { entryPaths })
    .catch(rethrowAs('damagedArchive'));
  const manifest = parseManifest(
    await readJson(context, layout, MANIFEST_DIRECTORY, MANIFEST_PATH),
  );

  await task.yieldToEventLoop();
  await archiver
    .extractArchive(archiveUri, cacheFiles.getUri(STAGING_DIRECTORY), {
      signal: task.signal,
      onProgress: (progress) => task.reportProgress('extracting', progress),
    })
    .catch(rethrowAs('damagedArchive'));
  cacheFiles.deletePath(ARCHIVE_PATH);

  const records: RecordsByTable = new Map();
  for (const table of BACKUP_TABLES.filter(({ name }) => manifest.tables.includes(name))) {
    const json = await readJson(context, layout, STAGING_DIRECTORY, getRecordsPath(table.name));
    records.set(table, await parseRecords(table, json, task));
  }
  return {
    createdAt: manifest.createdAt,
    records,
    hasFile: (path) => (layout.fileSizes.get(path) ?? 0) > 0,
    getFileUri: (path) => cacheFiles.getUri(`${STAGING_DIRECTORY}/${layout.rootPrefix}${path}`),
  };
}

function rethrowAs(reason: 'unreadableSource' | 'damagedArchive'): (error: unknown) => never {
  return (error) => {
    throw new BackupError({ reason }, error);
  };
}

async function readJson(
  { cacheFiles }: BackupContext,
  { rootPrefix, fileSizes }: ArchiveLayout,
  directory: string,
  path: string,
): Promise<unknown> {
  const size = fileSizes.get(path);
  if (size === undefined) throw new BackupError({ reason: 'missingFile', path });
  if (size > MAX_JSON_FILE_BYTES) throw new BackupError({ reason: 'oversizedFile', path });
  try {
    const text = await cacheFiles.readText(`${directory}/${rootPrefix}${path}`);
    // `trim` also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError({ reason: 'invalidFile', path }, error);
  }
}

function parseManifest(json: unknown): z.infer<typeof manifestSchema> {
  const header = z.safeParse(manifestHeaderSchema, json);
  if (!header.success) throw new BackupError({ reason: 'notABackup' });
  if (header.data.version > FORMAT_VERSION) throw new BackupError({ reason: 'newerVersion' });

  const manifest = z.safeParse(manifestSchema, json);
  if (!manifest.success) throw new BackupError({ reason: 'invalidFile', path: MANIFEST_PATH });
  // Skipping an unknown table would pass off a partial restore as a complete one.
  if (manifest.data.tables.some((name) => !BACKUP_TABLES.some((table) => table.name === name))) {
    throw new BackupError({ reason: 'newerVersion' });
  }
  return manifest.data;
}

async function parseRecords(
  table: BackupTable,
  json: unknown,
  task: BackupTask,
): Promise<BackupRecord[]> {
  const path = getRecordsPath(table.name);
  if (!Array.isArray(json)) throw new BackupError({ reason: 'invalidFile', path });
  const keys = new Set<string>();
  // Deleting one of two photos that share a file would delete the other's image.
  const filePaths = new Set<unknown>();
  const fileFieldNames = table === PHOTO_TABLE ? ['localUri', 'thumbnailUri'] : [];

  return mapBatches(json as unknown[], task, (value, index) => {
    const createError = (fieldName: string): BackupError =>
      new BackupError({ reason: 'invalidRecord', path, recordNumber: index + 1, fieldName });
    const result = z.safeParse(table.recordSchema, value);
    if (!result.success) throw createError(String(result.error.issues[0]?.path[0] ?? 'record'));

    const key = getRecordKey(table, result.data);
    if (keys.has(key)) throw createError(Object.keys(table.keyColumns).join(', '));
    keys.add(key);
    for (const fieldName of fileFieldNames) {
      if (filePaths.has(result.data[fieldName])) throw createError(fieldName);
      filePaths.add(result.data[fieldName]);
    }
    return result.data;
  });
}
