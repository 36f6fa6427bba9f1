import { set } from 'date-fns/set';

import type { CareSession } from '../../database/schema/careSessions';
import { getStartOfLocalDate, shiftLocalDate } from '../dates/localDate';
import type { TimeOfDay } from '../dates/timeOfDay';
import type { DomainContext } from '../domainContext';
import { clampValue } from '../numbers/clampValue';
import { hasCheckedStep, MIN_DURATION_SEC, TARGET_DURATION_SEC, type CareSteps } from './careRules';
import {
  insertCareSession,
  updateCareSession,
  type CareSessionChanges,
} from './careSessionRepository';
import { getLocalDate } from './getLocalDate';
import { getFirstRecentDate } from './listRecentCareDays';

const DURATION_STEP_SEC = 10;
export const MAX_FORM_DURATION_SEC = 30 * 60;
const DEFAULT_HOUR_OF_PAST_DAY = 21;

export interface CareSessionForm extends CareSteps, TimeOfDay {
  localDate: string;
  durationSec: number;
}

export type CareSessionFormError = 'noStep' | 'futureTime' | 'dateTooOld' | 'sessionDeleted';

type FormContext = Pick<DomainContext, 'clock' | 'database' | 'randomSource' | 'settings'>;

/** A completed session: now for the current day, and in the evening for an earlier one. */
export function createNewSessionForm(context: FormContext, localDate: string): CareSessionForm {
  const currentTime = context.clock.getCurrentTime();
  const isCurrentDate = localDate === getCurrentDate(context);
  return {
    localDate,
    hour: isCurrentDate ? currentTime.getHours() : DEFAULT_HOUR_OF_PAST_DAY,
    minute: isCurrentDate ? currentTime.getMinutes() : 0,
    durationSec: TARGET_DURATION_SEC,
    brushed: true,
    interdental: true,
    rinsed: context.settings.getSnapshot().isRinseIncluded ? false : null,
  };
}

export function createEditSessionForm(session: CareSession): CareSessionForm {
  const { localDate, startedAt, durationSec, brushed, interdental, rinsed } = session;
  const timeOfDay = { hour: startedAt.getHours(), minute: startedAt.getMinutes() };
  return { localDate, ...timeOfDay, durationSec, brushed, interdental, rinsed };
}

/** Moves to the next multiple of ten seconds, so that 1:57 becomes 2:00 or 1:50. */
export function stepDuration(durationSec: number, direction: 1 | -1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  const steppedSec = (round(durationSec / DURATION_STEP_SEC) + direction) * DURATION_STEP_SEC;
  return clampValue(steppedSec, MIN_DURATION_SEC, MAX_FORM_DURATION_SEC);
}

export function isEditableDate(localDate: string, currentDate: string): boolean {
  return localDate >= getFirstRecentDate(currentDate);
}

/** Returns the reason when nothing was saved. */
export function addManualSession(
  context: FormContext,
  form: CareSessionForm,
): CareSessionFormError | null {
  const { localDate, durationSec, brushed, interdental, rinsed } = form;
  const startedAt = getStartTime(context, form);
  const error = validateForm(context, form, startedAt);
  if (error !== null) return error;
  insertCareSession(context, {
    id: context.randomSource.generateUuid(),
    startedAt,
    localDate,
    durationSec,
    brushed,
    interdental,
    rinsed,
    isManual: true,
    isHealthWritePending: false,
  });
  return null;
}

/**
 * Writes only the fields in which `form` differs from `original`, so that an edit from another
 * window survives. Returns the reason when nothing was saved.
 */
export function editCareSession(
  context: FormContext,
  original: CareSession,
  form: CareSessionForm,
): CareSessionFormError | null {
  const initialForm = createEditSessionForm(original);
  const isChanged = (field: keyof CareSessionForm): boolean => form[field] !== initialForm[field];

  const changes: CareSessionChanges = {};
  if (isChanged('localDate') || isChanged('hour') || isChanged('minute')) {
    changes.localDate = form.localDate;
    changes.startedAt = getStartTime(context, form);
  }
  if (isChanged('durationSec')) changes.durationSec = form.durationSec;
  if (isChanged('brushed')) changes.brushed = form.brushed;
  if (isChanged('interdental')) changes.interdental = form.interdental;
  if (isChanged('rinsed')) changes.rinsed = form.rinsed;
  if (changes.brushed === false) changes.isHealthWritePending = false;

  const error = validateForm(context, form, changes.startedAt ?? original.startedAt);
  if (error !== null) return error;
  return updateCareSession(context, original.id, changes) === null ? 'sessionDeleted' : null;
}

function validateForm(
  context: FormContext,
  form: CareSessionForm,
  startedAt: Date,
): CareSessionFormError | null {
  if (!isEditableDate(form.localDate, getCurrentDate(context))) return 'dateTooOld';
  if (startedAt > context.clock.getCurrentTime()) return 'futureTime';
  return hasCheckedStep(form) ? null : 'noStep';
}

function getCurrentDate({ clock, settings }: FormContext): string {
  return getLocalDate(clock.getCurrentTime(), settings.getSnapshot().dayStartHour);
}

/** A time before `dayStartHour` is at the end of the care day, on the next calendar day. */
function getStartTime(
  { settings }: FormContext,
  { localDate, hour, minute }: CareSessionForm,
): Date {
  const dayOffset = hour < settings.getSnapshot().dayStartHour ? 1 : 0;
  const midnight = getStartOfLocalDate(shiftLocalDate(localDate, dayOffset));
  return set(midnight, { hours: hour, minutes: minute });
}
