import { setHours } from 'date-fns/setHours';

import { lesions } from '../../database/schema/lesions';
import { getStartOfLocalDate } from '../dates/localDate';
import type { DomainContext } from '../domainContext';
import { throwIfAborted } from '../operations/abortError';
import { updateRecord } from '../undo/recordChanges';
import { getDueDate } from './getLesionAdvice';
import { getClosure, type Lesion } from './lesion';
import { getLesion, listActiveLesions } from './lesionRepository';

export type LesionReminderContext = Pick<
  DomainContext,
  'clock' | 'database' | 'localNotifications' | 'operations'
>;

const NOTIFICATION_ID_PREFIX = 'lesion:';

/** Within a dental office's opening hours. */
const REMINDER_HOUR = 10;

export function getReminderTime(lesion: Lesion): Date {
  return setHours(getStartOfLocalDate(getDueDate(lesion)), REMINDER_HOUR);
}

/** The id of the lesion that a notification is about, or null for any other notification. */
export function parseLesionNotificationId(notificationId: string): string | null {
  return notificationId.startsWith(NOTIFICATION_ID_PREFIX)
    ? notificationId.slice(NOTIFICATION_ID_PREFIX.length)
    : null;
}

/** Schedules or cancels the notification to match `lesion`, which is null after a deletion. */
function applyReminder(
  { clock, localNotifications }: LesionReminderContext,
  lesionId: string,
  lesion: Lesion | null,
): Promise<void> {
  const id = NOTIFICATION_ID_PREFIX + lesionId;
  const time = lesion?.isReminderOn && !getClosure(lesion) ? getReminderTime(lesion) : null;
  if (!time || time <= clock.getCurrentTime()) return localNotifications.cancelNotification(id);
  return localNotifications.scheduleNotification({
    id,
    title: 'Time for a second look',
    body: 'You asked to be reminded today. Tap to open.',
    trigger: { type: 'once', time },
  });
}

/**
 * Call after a change to the lesion. Never rejects: the change is already saved, and the next
 * launch schedules the notification again.
 */
export async function refreshLesionReminder(
  context: LesionReminderContext,
  lesionId: string,
): Promise<void> {
  await Promise.allSettled([
    context.operations.runOperation(() =>
      applyReminder(context, lesionId, getLesion(context.database, lesionId)),
    ),
  ]);
}

/** Call at launch and after a restore, which brings back the rows but not the system's schedule. */
export async function rescheduleLesionReminders(context: LesionReminderContext): Promise<void> {
  const pendingLesions = listActiveLesions(context.database).filter(
    (lesion) => lesion.isReminderOn && getReminderTime(lesion) > context.clock.getCurrentTime(),
  );
  await Promise.all(pendingLesions.map(({ id }) => refreshLesionReminder(context, id)));
}

/** Turning it on prompts for permission. A refusal or a scheduling failure leaves it off. */
export function setLesionReminder(
  context: LesionReminderContext,
  lesionId: string,
  isReminderOn: boolean,
): Promise<void> {
  const { clock, database, localNotifications } = context;
  return context.operations.runOperation(async (signal) => {
    if (isReminderOn && (await localNotifications.requestPermission()) !== 'granted') return;
    throwIfAborted(signal);
    const lesion = getLesion(database, lesionId);
    if (!lesion) return;
    await applyReminder(context, lesionId, { ...lesion, isReminderOn });
    database.write((transaction) =>
      updateRecord(transaction, lesions, lesion, { isReminderOn }, clock.getCurrentTime()),
    );
  });
}
