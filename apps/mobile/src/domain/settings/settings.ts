import * as z from 'zod/mini';

export const TAB_NAMES = ['You', 'Do', 'Record', 'Ask', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const settingsSchema = z.object({
  /** ISO 8601. Null until the user has accepted the first-run notice. */
  disclaimerAcceptedAt: z.nullable(z.string()),
  lastTab: z.enum(TAB_NAMES),
  syncOn: z.boolean(),
  onDeviceAnswers: z.boolean(),
  healthBrushing: z.boolean(),
  healthSugar: z.boolean(),
  proActive: z.boolean(),
  colorScheme: z.enum(['system', 'light', 'dark']),
  isCueSoundOn: z.boolean(),
  /** The hour at which one care day ends and the next starts. */
  dayStartHour: z.int().check(z.gte(0), z.lte(4)),
  isRinseIncluded: z.boolean(),
  isAppLockOn: z.boolean(),
  /** Remembered, because photos from the same lens compare best. */
  cameraFacing: z.enum(['front', 'back']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  lastTab: 'You',
  syncOn: true,
  onDeviceAnswers: false,
  healthBrushing: false,
  healthSugar: false,
  proActive: false,
  colorScheme: 'system',
  isCueSoundOn: true,
  dayStartHour: 0,
  isRinseIncluded: true,
  isAppLockOn: false,
  cameraFacing: 'front',
};
