import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import type { AppDatabase, DatabaseReader } from '../../database/appDatabase';
import { readings, type Reading } from '../../database/schema/photoReadings';
import type { DomainContext } from '../domainContext';

type WriteContext = Pick<DomainContext, 'database' | 'clock'>;

export function getReading(database: DatabaseReader, readingId: string): Reading | undefined {
  return database.select().from(readings).where(eq(readings.id, readingId)).get();
}

/** The finished and failed readings of one photo, newest first. */
export function listPastReadings(database: DatabaseReader, photoId: string): Reading[] {
  return database
    .select()
    .from(readings)
    .where(and(eq(readings.photoId, photoId), ne(readings.status, 'running')))
    .orderBy(desc(readings.createdAt))
    .all();
}

/** The finished readings of `photoIds` that recognized a mouth, newest first. */
export function listMouthReadings(database: DatabaseReader, photoIds: string[]): Reading[] {
  const isMouthReading = and(eq(readings.status, 'done'), eq(readings.photoSubject, 'mouth'));
  return database
    .select()
    .from(readings)
    .where(and(inArray(readings.photoId, photoIds), isMouthReading))
    .orderBy(desc(readings.createdAt))
    .all();
}

export function insertRunningReading(
  { database, clock }: WriteContext,
  reading: Pick<Reading, 'id' | 'photoId' | 'visionModelId'>,
): void {
  const createdAt = clock.getCurrentTime();
  database.write((transaction) =>
    transaction
      .insert(readings)
      .values({ ...reading, status: 'running', createdAt, updatedAt: createdAt })
      .run(),
  );
}

export function updateReading(
  { database, clock }: WriteContext,
  readingId: string,
  changes: Partial<Reading>,
): void {
  database.write((transaction) =>
    transaction
      .update(readings)
      .set({ ...changes, updatedAt: clock.getCurrentTime() })
      .where(eq(readings.id, readingId))
      .run(),
  );
}

export function deleteReading(database: AppDatabase, readingId: string): void {
  database.write((transaction) =>
    transaction.delete(readings).where(eq(readings.id, readingId)).run(),
  );
}

/** Call at launch. Running out of memory kills the process without an exception. */
export function failInterruptedReadings(database: AppDatabase): void {
  database.write((transaction) =>
    transaction
      .update(readings)
      .set({ status: 'failed', failureReason: 'processKilled' })
      .where(eq(readings.status, 'running'))
      .run(),
  );
}
