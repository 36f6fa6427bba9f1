// The archive's layout, which docs/backup-format.md describes.
import * as z from 'zod/mini';

import { PHOTO_DIRECTORY } from '../photos/photo';

export const FORMAT_NAME = 'dental-photo-journal-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';

export const timestampSchema = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => new Date(text)),
);

/** A plain file name in the photo directory, so that a record cannot point at any other file. */
export const photoPathSchema = z
  .string()
  .check(z.regex(new RegExp(`^${PHOTO_DIRECTORY}/[a-z0-9-]{1,100}\\.jpg$`)));

/** The part of the manifest that every version has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().check(z.positive()),
});

export const manifestSchema = z.extend(manifestHeaderSchema, {
  createdAt: timestampSchema,
  tables: z.array(z.string()),
});

export function getRecordsPath(tableName: string): string {
  return `records/${tableName}.json`;
}
