export type BackupFailure =
  | { reason: 'insufficientStorage'; missingBytes: number }
  | { reason: 'missingFile' | 'invalidFile' | 'oversizedFile'; path: string }
  | { reason: 'invalidRecord'; path: string; recordNumber: number; fieldName: string }
  | {
      reason:
        | 'storageFull'
        | 'destinationFailed'
        | 'unreadableSource'
        | 'damagedArchive'
        | 'encryptedArchive'
        | 'unsafePath'
        | 'notABackup'
        | 'multipleBackups'
        | 'newerVersion'
        | 'unknown';
    };

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, cause?: unknown) {
    super(`Backup or restore failed: failure=${JSON.stringify(failure)}`, { cause });
    this.failure = failure;
  }
}
