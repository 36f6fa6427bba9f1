import { isNotNull, ne } from 'drizzle-orm';
import * as z from 'zod/mini';

import { askItems } from '../../database/schema/ask';
import { careSessions } from '../../database/schema/careSessions';
import { costItems, costPlans } from '../../database/schema/costEstimate';
import { lesionEvents, lesions } from '../../database/schema/lesions';
import { photoAlignments } from '../../database/schema/photoAlignments';
import { readings, VISION_LABELS } from '../../database/schema/photoReadings';
import { photoEntries } from '../../database/schema/photos';
import { visitPlans, visitQuestions } from '../../database/schema/visitQuestions';
import type { PhotoEntry } from '../photos/photo';
import { photoPathSchema } from './backupFormat';
import { defineBackupTable, type BackupRecord, type BackupTable } from './defineBackupTable';

export type RecordsByTable = Map<BackupTable, BackupRecord[]>;

const localDate = z.iso.date();
const currency = z.string().check(z.regex(/^[A-Z]{3}$/));
const nonNegativeInteger = z.int().check(z.nonnegative());
const positiveInteger = z.int().check(z.positive());
const strings = z.array(z.string());

export const PHOTO_TABLE = defineBackupTable('photos', photoEntries, {
  fieldSchemas: {
    // Sync sends the latest photo's id, and accepts only a UUID.
    id: z.uuid(),
    localDate,
    localUri: photoPathSchema,
    thumbnailUri: photoPathSchema,
    width: positiveInteger,
    height: positiveInteger,
  },
});

export const LESION_EVENT_TABLE = defineBackupTable('lesionEvents', lesionEvents, {
  fieldSchemas: { localDate },
});

/** Each table comes after the tables that it refers to. */
export const BACKUP_TABLES: readonly BackupTable[] = [
  defineBackupTable('lesions', lesions, {
    fieldSchemas: { firstNoticedDate: localDate, healedDate: localDate, examinedDate: localDate },
  }),
  LESION_EVENT_TABLE,
  PHOTO_TABLE,
  defineBackupTable('photoAlignments', photoAlignments, {
    rowFilter: isNotNull(photoAlignments.manualTransform),
    deviceValues: { automaticTransform: null, score: null, isLightingDifferent: null },
    fieldSchemas: {
      firstLocalUri: photoPathSchema,
      secondLocalUri: photoPathSchema,
      manualTransform: z.object({
        x: z.number(),
        y: z.number(),
        rotation: z.number(),
        scale: z.number().check(z.positive()),
      }),
    },
  }),
  defineBackupTable('careSessions', careSessions, {
    // A restore must not write to the health store.
    deviceValues: { isHealthWritePending: false },
    fieldSchemas: { localDate, durationSec: nonNegativeInteger },
  }),
  defineBackupTable('readings', readings, {
    rowFilter: ne(readings.status, 'running'),
    fieldSchemas: { visionLabels: z.array(z.enum(VISION_LABELS)), questions: strings },
  }),
  defineBackupTable('askItems', askItems, {
    rowFilter: ne(askItems.status, 'streaming'),
    fieldSchemas: { packIds: strings },
  }),
  defineBackupTable('visitQuestions', visitQuestions),
  defineBackupTable('visitPlans', visitPlans, { fieldSchemas: { nextVisitDate: localDate } }),
  defineBackupTable('costItems', costItems, {
    fieldSchemas: {
      currency,
      costMinor: nonNegativeInteger,
      coveragePct: nonNegativeInteger.check(z.lte(100)),
    },
  }),
  defineBackupTable('costPlans', costPlans, {
    fieldSchemas: {
      currency,
      deductibleLeftMinor: nonNegativeInteger,
      benefitLeftMinor: nonNegativeInteger,
    },
  }),
];

export function getPhotoRecords(records: RecordsByTable): PhotoEntry[] {
  return (records.get(PHOTO_TABLE) ?? []) as PhotoEntry[];
}
