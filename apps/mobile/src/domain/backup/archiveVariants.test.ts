import { strFromU8, strToU8, zipSync } from 'fflate';

import { seedPhotos } from '../../../dev/scenarios/seedPhotos';
import {
  createDevice,
  editArchive,
  editJsonFile,
  readJournal,
  restoreBackup,
  saveBackup,
} from '../../../test/backup/backupTestUtilities';
import { inspectArchiveEntries } from './inspectArchiveEntries';
import { MAX_JSON_FILE_BYTES } from './stageBackup';

const PHOTOS_PATH = 'records/photos.json';

let archive;
let expectedJournal;

beforeAll(async () => {
  const source = await createDevice();
  seedPhotos(source, [{ note: 'Sore 🦷\n"left" side' }, { daysAgo: 1 }]);
  archive = await saveBackup(source);
  expectedJournal = readJournal(source);
});

const mapFiles = (mapFile) =>
  editArchive(archive, (files) => Object.fromEntries(Object.entries(files).flatMap(mapFile)));

const mapJsonTexts = (mapText) =>
  mapFiles(([path, bytes]) => [
    [path, path.endsWith('.json') ? strToU8(mapText(strFromU8(bytes))) : bytes],
  ]);

const addFile = (path, text) =>
  editArchive(archive, (files) => ({ ...files, [path]: strToU8(text) }));

const editSecondPhoto = (getChanges) =>
  editJsonFile(archive, PHOTOS_PATH, ([first, second]) => Object.assign(second, getChanges(first)));

const createRecordFailure = (fieldName) => ({
  reason: 'invalidRecord',
  path: PHOTOS_PATH,
  recordNumber: 2,
  fieldName,
});

test.each(
  Object.entries({
    'zipped again by Finder': () =>
      mapFiles(([path, bytes]) => [
        ['My backup é/', new Uint8Array()],
        ['My backup é/.DS_Store', strToU8('Bud1')],
        [`My backup é/${path}`, bytes],
        [`__MACOSX/My backup é/${path.replace(/[^/]+$/, '._$&')}`, strToU8('AppleDouble')],
      ]),
    'two directories deep': () => mapFiles(([path, bytes]) => [[`backup/backup/${path}`, bytes]]),
    'with a file that the user added': () => addFile('photos/from-dentist.jpg', 'x'),
    'with a byte order mark and CRLF': () =>
      mapJsonTexts((text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`),
    'reformatted by an editor': () =>
      mapJsonTexts((text) => JSON.stringify(JSON.parse(text), null, '\t')),
  }),
)('restores an archive %s', async (_, createVariant) => {
  const target = await createDevice();

  await restoreBackup(target, createVariant());

  expect(readJournal(target)).toEqual(expectedJournal);
});

test.each([
  ['a truncated archive', () => archive.slice(0, -200), { reason: 'damagedArchive' }],
  ['an empty file', () => new Uint8Array(), { reason: 'damagedArchive' }],
  [
    'a zip of something else',
    () => zipSync({ 'a.pdf': strToU8('%PDF') }),
    { reason: 'notABackup' },
  ],
  [
    "another app's manifest",
    () => addFile('manifest.json', '{"version":2}'),
    { reason: 'notABackup' },
  ],
  [
    'two backups in one zip',
    () => addFile('old/manifest.json', '{}'),
    { reason: 'multipleBackups' },
  ],
  [
    'a newer format version',
    () => editJsonFile(archive, 'manifest.json', (manifest) => (manifest.version += 1)),
    { reason: 'newerVersion' },
  ],
  [
    'an unknown table',
    () => editJsonFile(archive, 'manifest.json', ({ tables }) => tables.push('radiographs')),
    { reason: 'newerVersion' },
  ],
  ['an entry above the root', () => addFile('../note.txt', 'x'), { reason: 'unsafePath' }],
  ['an absolute entry', () => addFile('/note.txt', 'x'), { reason: 'unsafePath' }],
  ['a Windows entry above the root', () => addFile('a\\..\\..\\b', 'x'), { reason: 'unsafePath' }],
  [
    'a missing records file',
    () => editArchive(archive, (files) => void delete files[PHOTOS_PATH]),
    { reason: 'missingFile', path: PHOTOS_PATH },
  ],
  [
    'malformed JSON',
    () => addFile(PHOTOS_PATH, '[{'),
    { reason: 'invalidFile', path: PHOTOS_PATH },
  ],
  [
    'a photo path outside the photo directory',
    () => editSecondPhoto(() => ({ localUri: 'photos/../models/a.jpg' })),
    createRecordFailure('localUri'),
  ],
  [
    'two photos that share a file',
    () => editSecondPhoto(({ localUri }) => ({ thumbnailUri: localUri })),
    createRecordFailure('thumbnailUri'),
  ],
  ['a repeated id', () => editSecondPhoto(({ id }) => ({ id })), createRecordFailure('id')],
  [
    'a date that does not exist',
    () => editSecondPhoto(() => ({ localDate: '2027-02-30' })),
    createRecordFailure('localDate'),
  ],
])('refuses %s, and changes nothing', async (_, createVariant, expectedFailure) => {
  const target = await createDevice();
  seedPhotos(target, [{}]);
  const journal = readJournal(target);

  const { failure } = await restoreBackup(target, createVariant());

  expect(failure).toEqual(expectedFailure);
  expect(readJournal(target)).toEqual(journal);
  expect(target.disk.listPaths('cache')).toEqual([]);
});

/** Makes the archive's listing state `size` for the photo records. */
function overrideListedSize({ archiver }, size) {
  const { listEntries } = archiver;
  archiver.listEntries = async (uri) =>
    (await listEntries(uri)).map((entry) =>
      entry.path === PHOTOS_PATH ? { ...entry, size } : entry,
    );
}

test('refuses an archive whose content exceeds the free storage, without extracting it', async () => {
  const target = await createDevice();
  overrideListedSize(target, target.disk.freeBytes);
  const extractArchive = jest.spyOn(target.archiver, 'extractArchive');

  const { failure } = await restoreBackup(target, archive);

  expect(failure.reason).toBe('insufficientStorage');
  expect(extractArchive).not.toHaveBeenCalled();
});

test('refuses an archive that exceeds the free storage, without copying it', async () => {
  const { backup, disk } = await createDevice();
  const file = { size: disk.freeBytes, importTo: jest.fn(async () => undefined) };

  await backup.restoreBackup(file);

  expect(backup.getSnapshot().activity.failure.reason).toBe('insufficientStorage');
  expect(file.importTo).not.toHaveBeenCalled();
});

test('refuses a records file past the size limit', async () => {
  const target = await createDevice();
  overrideListedSize(target, MAX_JSON_FILE_BYTES + 1);

  const { failure } = await restoreBackup(target, archive);

  expect(failure).toEqual({ reason: 'oversizedFile', path: PHOTOS_PATH });
});

test('names a disk that fills during extraction as the cause, not the archive', async () => {
  const target = await createDevice();
  target.disk.onChange = (path) => {
    if (path.endsWith('.jpg')) throw new Error('ENOSPC');
  };

  const { failure } = await restoreBackup(target, archive);

  expect(failure).toEqual({ reason: 'storageFull' });
});

test('refuses an archive with a password', () => {
  const entries = [{ path: 'manifest.json', size: 100, isEncrypted: true }];

  expect(() => inspectArchiveEntries(entries)).toThrow('encryptedArchive');
});
