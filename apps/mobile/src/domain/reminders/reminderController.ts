import type { DomainContext } from '../domainContext';
import { throwIfAborted } from '../operations/abortError';
import { createSerialQueue } from '../operations/serialQueue';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { createStoredValue } from '../storage/storedValue';
import { createReminderNotification } from './createReminderNotification';
import {
  DEFAULT_REMINDER_SETTINGS,
  REMINDER_IDS,
  reminderSettingsSchema,
  type ReminderId,
  type ReminderSettings,
} from './reminderSettings';

export interface ReminderController extends SnapshotSource<ReminderSettings> {
  /**
   * Turning a reminder on prompts for permission, and leaves it off when that is refused. When
   * scheduling fails it rejects and the reminder keeps its previous settings.
   */
  updateReminder<Id extends ReminderId>(
    id: Id,
    changes: Partial<ReminderSettings[Id]>,
  ): Promise<void>;
  /** Call at launch: a device restore brings back the settings but not the system's schedule. */
  rescheduleReminders(): Promise<void>;
  /** Also cancels the one-time notifications of other features. */
  reset(): Promise<void>;
}

export function createReminderController({
  keyValueStore,
  localNotifications,
  operations,
}: Pick<DomainContext, 'keyValueStore' | 'localNotifications' | 'operations'>): ReminderController {
  const storedReminders = createStoredValue(keyValueStore, 'reminders', reminderSettingsSchema);
  const store = createSnapshotStore(storedReminders.read() ?? DEFAULT_REMINDER_SETTINGS);
  const queue = createSerialQueue();

  /** Runs changes in order, so that the system's schedule ends up equal to the last one. */
  function enqueueOperation(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
    return operations.runOperation((signal) =>
      queue.run(() => {
        throwIfAborted(signal);
        return operation(signal);
      }),
    );
  }

  function applyReminder(id: ReminderId, reminders: ReminderSettings): Promise<void> {
    return reminders[id].isOn
      ? localNotifications.scheduleNotification(createReminderNotification(id, reminders))
      : localNotifications.cancelNotification(id);
  }

  return {
    getSnapshot: store.getSnapshot,
    subscribe: store.subscribe,
    updateReminder: (id, changes) =>
      enqueueOperation(async (signal) => {
        if (changes.isOn && (await localNotifications.requestPermission()) !== 'granted') return;
        throwIfAborted(signal);
        const previous = store.getSnapshot();
        const reminders = { ...previous, [id]: { ...previous[id], ...changes } };
        await applyReminder(id, reminders);
        storedReminders.write(reminders);
        store.setSnapshot(reminders);
      }),
    rescheduleReminders: () =>
      enqueueOperation(async () => {
        const reminders = store.getSnapshot();
        const activeIds = REMINDER_IDS.filter((id) => reminders[id].isOn);
        if (activeIds.length === 0 || (await localNotifications.getPermission()) !== 'granted')
          return;
        await Promise.all(activeIds.map((id) => applyReminder(id, reminders)));
      }),
    async reset() {
      storedReminders.remove();
      store.setSnapshot(DEFAULT_REMINDER_SETTINGS);
      await localNotifications.cancelAllNotifications();
    },
  };
}
