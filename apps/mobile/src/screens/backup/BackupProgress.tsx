import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { STAGE_LABELS } from '../../components/backup/stageLabels';
import type { BackupStage } from '../../domain/backup/backupTask';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { space } from '../../ui/tokens';

interface BackupProgressProps {
  stage: BackupStage;
  percent: number;
}

export function BackupProgress({ stage, percent }: BackupProgressProps): ReactElement {
  const { backup } = useSharedState();
  return (
    <EmptyState
      icon={stage === 'extracting' || stage === 'restoring' ? ArchiveRestore : Archive}
      title={STAGE_LABELS[stage]}
      message="Keep the app open. Years of photos can take a few minutes."
    >
      <View style={styles.progress}>
        <ProgressBar label={STAGE_LABELS[stage]} progress={percent / 100} height={10} />
        <AppText variant="secondary" color="textSecondary" align="center" isTabular aria-hidden>
          {percent}%
        </AppText>
      </View>
      <Button
        label="Cancel"
        variant="text"
        // The system's copy into the picked directory cannot be interrupted.
        isDisabled={stage === 'saving'}
        onPress={backup.dismissActivity}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm, marginBottom: space.md },
});
