import { between, desc, eq } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { getNextUpdatedAt } from '../../database/columns';
import { careSessions, type CareSession } from '../../database/schema/careSessions';
import type { DomainContext } from '../domainContext';
import { getSessionStatus } from './careRules';

type WriteContext = Pick<DomainContext, 'database' | 'clock'>;

type NewCareSession = Omit<CareSession, 'status' | 'healthWritten' | 'createdAt' | 'updatedAt'>;

export type CareSessionChanges = Partial<
  Omit<CareSession, 'id' | 'status' | 'isManual' | 'createdAt' | 'updatedAt'>
>;

export function getCareSession(database: DatabaseReader, id: string): CareSession | null {
  return database.select().from(careSessions).where(eq(careSessions.id, id)).get() ?? null;
}

/** Newest first. Both local dates are included. */
export function listCareSessionsBetween(
  database: DatabaseReader,
  startDate: string,
  endDate: string,
): CareSession[] {
  return database
    .select()
    .from(careSessions)
    .where(between(careSessions.localDate, startDate, endDate))
    .orderBy(desc(careSessions.localDate), desc(careSessions.startedAt))
    .all();
}

export function insertCareSession(
  { database, clock }: WriteContext,
  fields: NewCareSession,
): CareSession {
  const currentTime = clock.getCurrentTime();
  const session: CareSession = {
    ...fields,
    status: getSessionStatus(fields),
    healthWritten: false,
    createdAt: currentTime,
    updatedAt: currentTime,
  };
  database.write((transaction) => transaction.insert(careSessions).values(session).run());
  return session;
}

/** Derives `status` again. Returns null when the session has been deleted. */
export function updateCareSession(
  { database, clock }: WriteContext,
  id: string,
  changes: CareSessionChanges,
): CareSession | null {
  return database.write((transaction) => {
    const previous = getCareSession(transaction, id);
    if (previous === null) return null;
    const values = {
      ...changes,
      status: getSessionStatus({ ...previous, ...changes }),
      updatedAt: getNextUpdatedAt(previous.updatedAt, clock.getCurrentTime()),
    };
    transaction.update(careSessions).set(values).where(eq(careSessions.id, id)).run();
    return { ...previous, ...values };
  });
}

export function deleteCareSession({ database }: Pick<DomainContext, 'database'>, id: string): void {
  database.write((transaction) =>
    transaction.delete(careSessions).where(eq(careSessions.id, id)).run(),
  );
}
