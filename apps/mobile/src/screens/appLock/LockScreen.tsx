import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { describeAuthenticationFailure } from '../../domain/appLock/describeAuthenticationFailure';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useAndroidBackPress } from '../../ui/useAndroidBackPress';

export function LockScreen(): ReactElement {
  const { appLock } = useSharedState();
  const lastResult = useSnapshot(appLock, (snapshot) => snapshot.lastResult);

  useEffect(() => Keyboard.dismiss(), []);
  // Android's back button would otherwise reach the screens under the lock.
  useAndroidBackPress(() => BackHandler.exitApp());

  return (
    <Screen>
      <EmptyState
        icon={Lock}
        title="Your journal is locked"
        message={
          describeAuthenticationFailure(lastResult) ??
          'Use your face, fingerprint or passcode to open it.'
        }
      >
        <Button label="Unlock" onPress={() => void appLock.unlock()} />
      </EmptyState>
    </Screen>
  );
}
