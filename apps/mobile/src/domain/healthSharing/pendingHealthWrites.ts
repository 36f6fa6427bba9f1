import { eq } from 'drizzle-orm';

import type { AppDatabase, DatabaseReader } from '../../database/appDatabase';
import { careSessions, type CareSession } from '../../database/schema/careSessions';

const isPending = eq(careSessions.isHealthWritePending, true);

export function listPendingSessions(database: DatabaseReader): CareSession[] {
  return database.select().from(careSessions).where(isPending).all();
}

export function clearPendingWrites(database: AppDatabase): void {
  database.write((transaction) =>
    transaction.update(careSessions).set({ isHealthWritePending: false }).where(isPending).run(),
  );
}
