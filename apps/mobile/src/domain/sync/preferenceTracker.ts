import type { Preferences } from '@dental-photo-journal/sync-protocol';

import type { SettingsStore } from '../settings/settingsStore';
import { getPreferences, listChangedPreferences, type PreferenceName } from './preferences';

/** Tells the user's edits apart from values that arrived from another device. */
export interface PreferenceTracker {
  getLocal(): Preferences;
  applyRemote(preferences: Preferences): void;
  /** Returns the fields that the user has changed since the previous call. */
  takeEditedNames(): PreferenceName[];
}

export function createPreferenceTracker(settings: SettingsStore): PreferenceTracker {
  const getLocal = (): Preferences => getPreferences(settings.getSnapshot());
  let baseline = getLocal();

  return {
    getLocal,
    applyRemote(preferences) {
      if (listChangedPreferences(baseline, preferences).length === 0) return;
      baseline = preferences;
      settings.update(preferences);
    },
    takeEditedNames() {
      const editedNames = listChangedPreferences(baseline, getLocal());
      baseline = getLocal();
      return editedNames;
    },
  };
}
