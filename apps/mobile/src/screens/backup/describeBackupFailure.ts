import type { BackupFailure } from '../../domain/backup/backupError';
import { formatFileSize } from './formatFileSize';

const ORIGINAL_FILE_ADVICE = 'Try the original backup file.';

/** A null `title` leaves the heading to the caller. */
export function describeBackupFailure(
  failure: BackupFailure,
  languageTag: string,
): [title: string | null, message: string] {
  switch (failure.reason) {
    case 'insufficientStorage':
      return [
        'Not enough storage',
        `Free up ${formatFileSize(failure.missingBytes, languageTag)} on this device, then try again.`,
      ];
    case 'storageFull':
      return [
        'Not enough storage',
        'This device is out of storage. Free up some space, then try again.',
      ];
    case 'destinationFailed':
      return [
        'Couldn’t save there',
        'That folder may be full, offline or read-only. Choose another, or send the backup to another app.',
      ];
    case 'unreadableSource':
      return [
        'Couldn’t open that file',
        'If it’s in a cloud folder, download it to this device first.',
      ];
    case 'damagedArchive':
      return [
        'This file is incomplete',
        'It was cut short or damaged, or it isn’t a zip file. Copy or download the backup again.',
      ];
    case 'encryptedArchive':
      return ['This zip has a password', 'Unzip it, then zip the folder again without one.'];
    case 'unsafePath':
      return [
        'This zip isn’t safe to open',
        `It has files that point outside the backup. ${ORIGINAL_FILE_ADVICE}`,
      ];
    case 'notABackup':
      return [
        'This isn’t a journal backup',
        'Look for a file whose name starts with “dental-photo-journal”. If it’s inside this zip, unzip this one first.',
      ];
    case 'multipleBackups':
      return [
        'More than one backup',
        'This zip seems to hold several. Unzip it, then zip just one backup’s folder.',
      ];
    case 'newerVersion':
      return [
        'Update the app first',
        'This backup was made by a newer version of the app. Update, then try again.',
      ];
    case 'missingFile':
      return ['This backup is incomplete', `${failure.path} is missing. ${ORIGINAL_FILE_ADVICE}`];
    case 'oversizedFile':
      return ['This backup is damaged', `${failure.path} is too large. ${ORIGINAL_FILE_ADVICE}`];
    case 'invalidFile':
      return ['This backup is damaged', `${failure.path} can’t be read. ${ORIGINAL_FILE_ADVICE}`];
    case 'invalidRecord':
      return [
        'This backup is damaged',
        `Entry ${failure.recordNumber} in ${failure.path} has an invalid “${failure.fieldName}”. ${ORIGINAL_FILE_ADVICE}`,
      ];
    case 'unknown':
      return [null, 'Something went wrong. Please try again.'];
  }
}
