import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import {
  AUTO_PAUSE_DURATION_SEC,
  MIN_DURATION_SEC,
  TARGET_DURATION_SEC,
} from '../../domain/careSessions/careRules';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { space } from '../../ui/tokens';
import { useFinishSession } from './useFinishSession';

export function TimerControls(): ReactElement {
  const { careTimer } = useSharedState();
  const { confirm } = useDialogs();
  const phase = useSnapshot(careTimer, (snapshot) => snapshot.phase);
  const isTimeUp = useSnapshot(careTimer, (snapshot) => snapshot.elapsedSec >= TARGET_DURATION_SEC);
  const isAutoPaused = useSnapshot(
    careTimer,
    (snapshot) => snapshot.phase === 'paused' && snapshot.elapsedSec === AUTO_PAUSE_DURATION_SEC,
  );
  const finishSession = useFinishSession();

  async function discardSession(): Promise<void> {
    const isConfirmed =
      careTimer.getSnapshot().elapsedSec < MIN_DURATION_SEC ||
      (await confirm({
        title: 'Discard this session?',
        message: 'It won’t be added to your record.',
        confirmLabel: 'Discard session',
        cancelLabel: 'Keep it',
        isDestructive: true,
      }));
    if (isConfirmed) careTimer.discardSession();
  }

  if (phase === 'idle') {
    return <Button label="Start" icon={Play} onPress={careTimer.startSession} />;
  }

  const isFinishPrimary = isTimeUp || phase === 'expired';
  const isRunning = phase === 'running';

  return (
    <>
      {phase === 'expired' && (
        <Banner message="This session has been paused for over 30 minutes. Finish it to keep it, or discard it and start again." />
      )}
      {isAutoPaused && <Banner message="The timer paused itself at five minutes." />}
      <ButtonRow>
        {phase !== 'expired' && (
          <Button
            label={isRunning ? 'Pause' : 'Resume'}
            icon={isRunning ? Pause : Play}
            variant={isTimeUp ? 'secondary' : 'primary'}
            onPress={isRunning ? careTimer.pauseSession : careTimer.resumeSession}
          />
        )}
        <Button
          label="Finish"
          variant={isFinishPrimary ? 'primary' : 'secondary'}
          onPress={finishSession}
        />
      </ButtonRow>
      {!isRunning && (
        <Button
          label="Discard"
          variant="text"
          onPress={() => void discardSession()}
          style={styles.discardButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ discardButton: { marginVertical: -space.sm } });
