import { eq, inArray } from 'drizzle-orm';

import type { DatabaseReader, Transaction } from '../../database/appDatabase';
import { getNextUpdatedAt } from '../../database/columns';
import { lesionEvents, lesions } from '../../database/schema/lesions';
import { toLocalDate } from '../dates/localDate';
import type { DomainContext } from '../domainContext';
import { normalizeNote } from '../text/note';
import { updateRecord } from '../undo/recordChanges';
import {
  getClosure,
  type Lesion,
  type LesionChange,
  type LesionEvent,
  type LesionFields,
  type LesionOutcome,
  type LesionWithEvents,
} from './lesion';
import { refreshLesionReminder, type LesionReminderContext } from './lesionReminders';
import { getLesion } from './lesionRepository';

type LesionContext = LesionReminderContext & Pick<DomainContext, 'randomSource'>;

const NO_CLOSURE = { healedDate: null, examinedDate: null };

function requireLesion(database: DatabaseReader, lesionId: string): LesionWithEvents {
  const lesion = getLesion(database, lesionId);
  if (!lesion) throw new Error(`Lesion not found: lesionId=${lesionId}`);
  return lesion;
}

function assertNotAfter(localDate: string, maxDate: string): void {
  if (localDate > maxDate) {
    throw new RangeError(`Lesion date out of order: localDate=${localDate}, maxDate=${maxDate}`);
  }
}

/** The latest date that can be given as first noticed: no event may precede it. */
export function getMaxFirstNoticedDate(
  lesion: LesionWithEvents | null,
  currentDate: string,
): string {
  return lesion?.events[0]?.localDate ?? currentDate;
}

/** The earliest date that a new event can have. */
export function getLastEntryDate({ events, firstNoticedDate }: LesionWithEvents): string {
  return events.at(-1)?.localDate ?? firstNoticedDate;
}

/** Returns the new lesion's id. */
export function addLesion(
  { clock, database, randomSource }: LesionContext,
  fields: LesionFields,
): string {
  const currentTime = clock.getCurrentTime();
  assertNotAfter(fields.firstNoticedDate, toLocalDate(currentTime));
  const row = {
    ...fields,
    id: randomSource.generateUuid(),
    note: normalizeNote(fields.note),
    isReminderOn: false,
    createdAt: currentTime,
    updatedAt: currentTime,
  };
  database.write((transaction) => transaction.insert(lesions).values(row).run());
  return row.id;
}

/** Writes only the fields in `changes`, so that another window's edits to the rest remain. */
export function updateLesion(
  context: LesionContext,
  lesionId: string,
  changes: Partial<LesionFields>,
): Promise<void> {
  const currentTime = context.clock.getCurrentTime();
  const lesion = requireLesion(context.database, lesionId);
  if (changes.firstNoticedDate) {
    const maxDate = getMaxFirstNoticedDate(lesion, toLocalDate(currentTime));
    assertNotAfter(changes.firstNoticedDate, maxDate);
  }
  const fields = { ...changes, note: normalizeNote(changes.note ?? lesion.note) };
  context.database.write((transaction) =>
    updateRecord(transaction, lesions, lesion, fields, currentTime),
  );
  return refreshLesionReminder(context, lesionId);
}

/** Adds an event, today unless it has a date, and applies `fields` in the same transaction. */
function recordEvent(
  { clock, database, randomSource }: LesionContext,
  lesionId: string,
  event: Pick<LesionEvent, 'type' | 'note'> & { localDate?: string },
  fields: Partial<Lesion> = {},
): void {
  const currentTime = clock.getCurrentTime();
  const lesion = requireLesion(database, lesionId);
  // Events of one day are ordered by `createdAt`, so it increases even if the clock is set back.
  const createdAt = getNextUpdatedAt((lesion.events.at(-1) ?? lesion).createdAt, currentTime);
  database.write((transaction) => {
    transaction
      .insert(lesionEvents)
      .values({
        id: randomSource.generateUuid(),
        lesionId,
        type: event.type,
        localDate: event.localDate ?? toLocalDate(currentTime),
        note: normalizeNote(event.note),
        createdAt,
        updatedAt: createdAt,
      })
      .run();
    updateRecord(transaction, lesions, lesion, fields, currentTime);
  });
}

function recordReopening(context: LesionContext, lesionId: string): void {
  recordEvent(context, lesionId, { type: 'reopened', note: '' }, NO_CLOSURE);
}

/** Reopens a lesion that another window has closed meanwhile, so that the check-in gets advice. */
export function addCheckIn(
  context: LesionContext,
  lesionId: string,
  { change, note }: { change: LesionChange; note: string },
): Promise<void> {
  context.database.write((transaction) => {
    if (getClosure(requireLesion(transaction, lesionId))) recordReopening(context, lesionId);
    recordEvent(context, lesionId, { type: change, note });
  });
  return refreshLesionReminder(context, lesionId);
}

export function deleteCheckIn({ database }: LesionContext, eventId: string): void {
  database.write((transaction) =>
    transaction.delete(lesionEvents).where(eq(lesionEvents.id, eventId)).run(),
  );
}

/** Stops watching. The lesion and its history are kept. */
export function closeLesion(
  context: LesionContext,
  lesionId: string,
  { outcome, localDate, note }: { outcome: LesionOutcome; localDate: string; note: string },
): Promise<void> {
  assertNotAfter(localDate, toLocalDate(context.clock.getCurrentTime()));
  const fields = {
    healedDate: outcome === 'healed' ? localDate : null,
    examinedDate: outcome === 'examined' ? localDate : null,
  };
  recordEvent(context, lesionId, { type: outcome, localDate, note }, fields);
  return refreshLesionReminder(context, lesionId);
}

/** The days still count from the date first noticed, since a recurrence may never have healed. */
export function reopenLesion(context: LesionContext, lesionId: string): Promise<void> {
  recordReopening(context, lesionId);
  return refreshLesionReminder(context, lesionId);
}

/** Reopens without adding an event, for a restore that brings the events itself. */
export function clearLesionClosures(transaction: Transaction, lesionIds: string[]): void {
  transaction.update(lesions).set(NO_CLOSURE).where(inArray(lesions.id, lesionIds)).run();
}

/** Foreign keys delete the lesion's events, and leave its photos in the journal. */
export function deleteLesion(context: LesionContext, lesionId: string): Promise<void> {
  context.database.write((transaction) =>
    transaction.delete(lesions).where(eq(lesions.id, lesionId)).run(),
  );
  return refreshLesionReminder(context, lesionId);
}
