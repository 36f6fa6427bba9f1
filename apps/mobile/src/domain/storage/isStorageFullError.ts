/** The messages of POSIX and Android (ENOSPC), Foundation (error 640) and SQLite (SQLITE_FULL). */
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|out of space|enough space|Code=640|disk is full/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause);
}
