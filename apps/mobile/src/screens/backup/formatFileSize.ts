/** Decimal units, rounded up, so that freeing the stated amount is enough. */
export function formatFileSize(bytes: number, languageTag: string): string {
  return bytes <= 999e6
    ? `${Math.ceil(bytes / 1e6)} MB`
    : `${(Math.ceil(bytes / 1e8) / 10).toLocaleString(languageTag)} GB`;
}
