import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { ProgressBar } from '../../ui/ProgressBar';
import { RouteRow } from '../splitView/RouteRow';
import { STAGE_LABELS } from './stageLabels';
import { useBackupStatus } from './useBackupStatus';

export function BackupRow(): ReactElement {
  const activity = useSnapshot(useSharedState().backup, (snapshot) => snapshot.activity);
  const { savedDateLabel } = useBackupStatus();

  function getSubtitle(): string {
    switch (activity.status) {
      case 'running':
        return STAGE_LABELS[activity.stage];
      case 'reviewing':
        return 'Ready to restore';
      case 'readyToShare':
        return 'Ready to send';
      case 'restored':
        return 'Restore finished';
      case 'failed':
        return activity.direction === 'backup' ? 'Backup didn’t finish' : 'Restore didn’t finish';
      default:
        return savedDateLabel ? `Last saved ${savedDateLabel}` : 'Not saved yet';
    }
  }

  return (
    <RouteRow
      target={{ name: 'Backup' }}
      title="Backup"
      subtitle={getSubtitle()}
      icon={Archive}
      tone={activity.status === 'failed' ? 'warning' : undefined}
    >
      {activity.status === 'running' && (
        <ProgressBar label={STAGE_LABELS[activity.stage]} progress={activity.percent / 100} />
      )}
    </RouteRow>
  );
}
