import { preferencesSchema, type Preferences } from '@dental-photo-journal/sync-protocol';
import * as z from 'zod/mini';

import type { Settings } from '../settings/settings';

export const preferenceNameSchema = z.keyof(preferencesSchema);
export type PreferenceName = keyof Preferences;

/** The only settings that sync. Consent and entitlements stay on the device. */
export function getPreferences(settings: Settings): Preferences {
  const { onDeviceAnswers, colorScheme, isCueSoundOn, dayStartHour } = settings;
  return { onDeviceAnswers, colorScheme, isCueSoundOn, dayStartHour };
}

export function listChangedPreferences(first: Preferences, second: Preferences): PreferenceName[] {
  return preferenceNameSchema.options.filter((name) => first[name] !== second[name]);
}

/** Takes `editedNames` from `local` and every other field from `remote`. */
export function mergePreferences(
  remote: Preferences,
  local: Preferences,
  editedNames: readonly PreferenceName[],
): Preferences {
  return { ...remote, ...Object.fromEntries(editedNames.map((name) => [name, local[name]])) };
}
