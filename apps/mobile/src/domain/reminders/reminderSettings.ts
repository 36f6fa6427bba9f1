import * as z from 'zod/mini';

/** The last day that every month has. A later day would skip February. */
export const MAX_REMINDER_DAY_OF_MONTH = 28;

const createIntegerSchema = (min: number, max: number): z.ZodMiniInt =>
  z.int().check(z.gte(min), z.lte(max));

const reminderSchema = z.object({
  isOn: z.boolean(),
  hour: createIntegerSchema(0, 23),
  minute: createIntegerSchema(0, 59),
});

export const reminderSettingsSchema = z.object({
  morning: reminderSchema,
  evening: reminderSchema,
  photoDay: z.extend(reminderSchema, {
    frequency: z.enum(['weekly', 'monthly']),
    /** 0 is Sunday. */
    weekday: createIntegerSchema(0, 6),
    dayOfMonth: createIntegerSchema(1, MAX_REMINDER_DAY_OF_MONTH),
  }),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
export type ReminderId = keyof ReminderSettings;

export const REMINDER_IDS: readonly ReminderId[] = ['morning', 'evening', 'photoDay'];

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  morning: { isOn: false, hour: 7, minute: 30 },
  evening: { isOn: false, hour: 21, minute: 30 },
  photoDay: { isOn: false, hour: 10, minute: 0, frequency: 'weekly', weekday: 0, dayOfMonth: 1 },
};
