import type { Services } from '../../services/services';
import { readSettingsIfValid } from '../settings/settingsStore';

/**
 * Guards the recovery screen, where no lock screen exists. Unreadable settings may have had the
 * lock on, so they prompt too.
 */
export async function confirmDeviceOwner({
  authenticator,
  keyValueStore,
}: Pick<Services, 'authenticator' | 'keyValueStore'>): Promise<boolean> {
  if (readSettingsIfValid(keyValueStore)?.isAppLockOn === false) return true;
  const result = await authenticator.authenticate('Unlock your journal');
  return result === 'success' || result === 'noPasscode';
}
