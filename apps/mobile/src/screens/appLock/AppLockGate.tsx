import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { LockScreen } from './LockScreen';

/**
 * Mounts its children at the first unlock. When the app locks again they stay mounted, so that
 * typed text survives, but are neither drawn nor reachable by touch or screen reader.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { appLock } = useSharedState();
  const { isLocked, lastResult } = useSnapshot(appLock);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);
  const isCovered = isLocked || lastResult === 'noPasscode';

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={[styles.fill, isCovered && styles.hidden]}>
        {hasBeenUnlocked && children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? <LockScreen /> : <LockTurnedOffNotice onDismiss={appLock.dismissResult} />}
        </View>
      )}
    </View>
  );
}

function LockTurnedOffNotice({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={LockOpen}
        tone="warning"
        title="App lock is off"
        message="This device no longer has a passcode. Set one, then turn app lock on again in Settings."
      >
        <Button label="Open my journal" onPress={onDismiss} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
