import { addMinutes } from 'date-fns/addMinutes';

import { careSessions, type CareSession } from '../../src/database/schema/careSessions';
import { getSessionStatus } from '../../src/domain/careSessions/careRules';
import { getStartOfLocalDate, shiftLocalDate, toLocalDate } from '../../src/domain/dates/localDate';
import type { DomainContext } from '../../src/domain/domainContext';

/** Keeps each statement below SQLite's limit on bound parameters. */
const INSERT_BATCH_SIZE = 500;

interface SeedOptions {
  dayCount: number;
  /** The newest seeded day. Defaults to yesterday. */
  endDate?: string;
  /** Adds missed and partial days, leaving a final streak of 8. Otherwise the streak is unbroken. */
  hasGaps?: boolean;
}

/** A completed session at 08:00 on `localDate`, unless `overrides` say otherwise. */
export function buildCareSession(
  localDate: string,
  overrides: Partial<CareSession> = {},
): CareSession {
  const startedAt = overrides.startedAt ?? addMinutes(getStartOfLocalDate(localDate), 8 * 60);
  const fields = {
    id: `session-${startedAt.getTime()}`,
    startedAt,
    localDate,
    durationSec: 120,
    brushed: true,
    interdental: true,
    rinsed: null,
    isManual: false,
    isHealthWritePending: false,
    healthWritten: false,
    createdAt: startedAt,
    updatedAt: startedAt,
    ...overrides,
  };
  return { status: getSessionStatus(fields), ...fields };
}

export function insertCareSessions(
  { database }: Pick<DomainContext, 'database'>,
  sessions: CareSession[],
): void {
  database.write((transaction) => {
    for (let index = 0; index < sessions.length; index += INSERT_BATCH_SIZE) {
      transaction
        .insert(careSessions)
        .values(sessions.slice(index, index + INSERT_BATCH_SIZE))
        .run();
    }
  });
}

/** Inserts two sessions a day: brushing alone in the morning and a completed one in the evening. */
export function seedCareSessions(
  context: Pick<DomainContext, 'clock' | 'database'>,
  {
    dayCount,
    endDate = shiftLocalDate(toLocalDate(context.clock.getCurrentTime()), -1),
    hasGaps = false,
  }: SeedOptions,
): void {
  const sessions = Array.from({ length: dayCount }, (_, ageInDays) => {
    const localDate = shiftLocalDate(endDate, -ageInDays);
    const midnight = getStartOfLocalDate(localDate);
    const morning = buildCareSession(localDate, {
      startedAt: addMinutes(midnight, 7 * 60 + 20 + ((ageInDays * 17) % 40)),
      durationSec: 120 + ((ageInDays * 3) % 9),
      interdental: false,
    });
    const evening = buildCareSession(localDate, {
      startedAt: addMinutes(midnight, 21 * 60 + 50 + ((ageInDays * 23) % 60)),
      durationSec: 124 + ((ageInDays * 7) % 30),
    });
    if (hasGaps && ageInDays % 37 === 8) return [];
    if (hasGaps && ageInDays % 23 === 10) return [morning];
    return [morning, evening];
  });
  insertCareSessions(context, sessions.flat());
}
