import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createFakeContext } from '../../dev/fakes/createFakeContext';
import { createBackupController } from '../../src/domain/backup/backupController';
import { BACKUP_TABLES } from '../../src/domain/backup/backupTables';

/** A phone with an empty journal. */
export async function createDevice() {
  const context = await createFakeContext();
  return { ...context, backup: createBackupController(context) };
}

export const getActivity = (device) => device.backup.getSnapshot().activity;

export async function saveBackup(device) {
  await device.backup.saveBackup(await device.documentPicker.pickDirectory());
  return device.documentPicker.files.at(-1)?.bytes;
}

/** Returns the final activity. `onReview` stands in for the user, who confirms by default. */
export async function restoreBackup(device, bytes, onReview = device.backup.confirmRestore) {
  device.documentPicker.files.push({ name: 'backup.zip', bytes });
  const unsubscribe = device.backup.subscribe(() => {
    if (getActivity(device).status === 'reviewing') onReview();
  });
  await device.backup.restoreBackup(await device.documentPicker.pickFile());
  unsubscribe();
  return getActivity(device);
}

/** Unzips, lets `edit` change or replace the files by path, and zips again. */
export function editArchive(bytes, edit) {
  const files = unzipSync(bytes);
  return zipSync(edit(files) ?? files, { level: 0 });
}

export function editJsonFile(bytes, path, edit) {
  return editArchive(bytes, (files) => {
    const json = JSON.parse(strFromU8(files[path]));
    edit(json);
    files[path] = strToU8(JSON.stringify(json));
  });
}

/** Every row of the backed-up tables, and every photo file's bytes. */
export function readJournal({ database, disk }) {
  const rows = BACKUP_TABLES.map(({ name, table, keyColumns }) => [
    name,
    database
      .select()
      .from(table)
      .orderBy(...Object.values(keyColumns))
      .all(),
  ]);
  const files = disk
    .listPaths('documents/photos')
    .map((path) => [path, Buffer.from(disk.readFile(path)).toString('base64')]);
  return { ...Object.fromEntries(rows), files: Object.fromEntries(files) };
}
