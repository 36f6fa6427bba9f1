import { createCheckpointStore } from '../../src/domain/careSessions/sessionCheckpoint';
import {
  getStartOfLocalDate,
  listLocalDates,
  shiftLocalDate,
  toLocalDate,
} from '../../src/domain/dates/localDate';
import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
} from '../../src/domain/reminders/reminderSettings';
import { createStoredValue } from '../../src/domain/storage/storedValue';
import type { Scenarios } from './scenario';
import { seedCareSessions } from './seedCareSessions';

export const careSessionScenarios: Scenarios = {
  careStreak: {
    description: 'Two months of care sessions, ending in a streak of 8 days',
    apply: (context) => seedCareSessions(context, { dayCount: 60, hasGaps: true }),
  },
  careTenYears: {
    description: 'Ten years of care sessions in an unbroken streak',
    apply: (context) => seedCareSessions(context, { dayCount: 3650 }),
  },
  careInterrupted: {
    description: 'The app was killed 43 seconds into a care session',
    apply({ clock, keyValueStore }) {
      const currentTime = clock.getCurrentTime();
      const lastRunAtMs = currentTime.getTime() - 60_000;
      createCheckpointStore(keyValueStore).write({
        start: {
          id: 'interrupted',
          startedAtMs: lastRunAtMs - 43_000,
          localDate: toLocalDate(currentTime),
        },
        steps: { brushed: true, interdental: false, rinsed: false },
        elapsedMs: 43_000,
        lastRunAtMs,
      });
    },
  },
  notificationsDenied: {
    description: 'The notification prompt is refused',
    apply({ localNotifications }) {
      localNotifications.promptResult = 'denied';
    },
  },
  remindersRestored: {
    description: 'A device restore brought back a reminder without the notification permission',
    apply({ keyValueStore }) {
      createStoredValue(keyValueStore, 'reminders', reminderSettingsSchema).write({
        ...DEFAULT_REMINDER_SETTINGS,
        morning: { ...DEFAULT_REMINDER_SETTINGS.morning, isOn: true },
      });
    },
  },
  healthSharingOn: {
    description: 'Both health types are shared, with sugar on most of the last 60 days',
    apply({ clock, healthStore, settings }) {
      const currentDate = toLocalDate(clock.getCurrentTime());
      healthStore.access = { ...healthStore.promptResults };
      healthStore.sugarTotals = listLocalDates(
        shiftLocalDate(currentDate, -60),
        shiftLocalDate(currentDate, -1),
      )
        .map((date, index) => ({
          startTime: getStartOfLocalDate(date),
          grams: 22 + ((index * 13) % 41),
        }))
        .filter((_, index) => index % 5 !== 2);
      settings.update({ healthBrushing: true, healthSugar: true });
    },
  },
  healthDenied: {
    description: 'Health prompts are refused',
    apply({ deviceInfo, healthStore }) {
      // iOS reveals only a refused write, and Android has only the read.
      const dataType = deviceInfo.platform === 'ios' ? 'toothbrushing' : 'dietarySugar';
      healthStore.promptResults[dataType] = 'denied';
    },
  },
  healthUnavailable: {
    description: 'The health store is missing from the device',
    apply({ healthStore }) {
      healthStore.access = { toothbrushing: 'unavailable', dietarySugar: 'unavailable' };
      healthStore.promptResults = { ...healthStore.access };
    },
  },
  sugarReadFailure: {
    description: 'The health store fails each read of sugar totals',
    apply({ healthStore }) {
      healthStore.readDailySugarTotals = () => Promise.reject(new Error('Sugar query failed'));
    },
  },
};
