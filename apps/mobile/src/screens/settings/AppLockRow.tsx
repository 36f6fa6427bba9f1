import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useSetting } from '../../appWindow/useSetting';
import { describeAuthenticationFailure } from '../../domain/appLock/describeAuthenticationFailure';
import { SwitchRow } from '../../ui/SwitchRow';

const FAILURE_TITLE = 'App lock wasn’t changed';

export function AppLockRow(): ReactElement {
  const { appLock, settings } = useSharedState();
  const { showMessage } = useDialogs();
  const setLockOn = useAction(async (isOn: boolean) => {
    const message = describeAuthenticationFailure(await appLock.setLockOn(isOn));
    const isUnchanged = settings.getSnapshot().isAppLockOn !== isOn;
    if (message && isUnchanged) void showMessage({ title: FAILURE_TITLE, message });
  }, FAILURE_TITLE);

  return (
    <SwitchRow
      icon={Lock}
      title="App lock"
      subtitle="Open with your face, fingerprint or passcode"
      isOn={useSetting('isAppLockOn')}
      onChange={setLockOn.run}
    />
  );
}
