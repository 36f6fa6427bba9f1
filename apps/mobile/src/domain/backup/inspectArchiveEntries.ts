import type { ArchiveEntry } from '../../services/archiver';
import { BackupError } from './backupError';
import { MANIFEST_PATH } from './backupFormat';

export interface ArchiveLayout {
  /** What precedes the backup's own paths: empty, or directories that end with a slash. */
  rootPrefix: string;
  /** Uncompressed sizes by path within the backup. */
  fileSizes: Map<string, number>;
  /** Of every entry, uncompressed. */
  totalBytes: number;
}

/** An absolute path, a drive letter or a parent segment, with either separator. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/** Finds the backup in an archive's listing, at whatever depth zipping it again has put it. */
export function inspectArchiveEntries(entries: readonly ArchiveEntry[]): ArchiveLayout {
  if (entries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new BackupError({ reason: 'unsafePath' });
  }
  const [manifest, ...otherManifests] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  if (!manifest) throw new BackupError({ reason: 'notABackup' });
  if (otherManifests.length > 0) throw new BackupError({ reason: 'multipleBackups' });
  if (entries.some(({ isEncrypted }) => isEncrypted)) {
    throw new BackupError({ reason: 'encryptedArchive' });
  }

  const rootPrefix = manifest.path.slice(0, -MANIFEST_PATH.length);
  const fileSizes = new Map<string, number>();
  let totalBytes = 0;
  for (const { path, size } of entries) {
    if (path.startsWith(rootPrefix)) fileSizes.set(path.slice(rootPrefix.length), size);
    totalBytes += size;
  }
  return { rootPrefix, fileSizes, totalBytes };
}
