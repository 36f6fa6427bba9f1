import { useEffect, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import type { BackupActivity } from '../../domain/backup/backupActivity';
import type { ScreenProps } from '../../routeTypes';
import { useChangeAnnouncement } from '../../ui/announcements';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BackupFailed } from './BackupFailed';
import { BackupOverview } from './BackupOverview';
import { BackupProgress } from './BackupProgress';
import { BackupSaved } from './BackupSaved';
import { RestoreActions, RestoreReport } from './RestoreReport';
import { ShareBackup } from './ShareBackup';
import { useBackupActions } from './useBackupActions';

const ANNOUNCEMENTS: Record<BackupActivity['status'], string | null> = {
  idle: null,
  running: 'Working. Keep the app open.',
  cancelling: null,
  saved: 'Backup saved',
  readyToShare: 'Ready to send',
  reviewing: 'Backup checked',
  restored: 'Journal restored',
  failed: 'That didn’t finish',
};

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { backup } = useSharedState();
  const activity = useSnapshot(backup, (snapshot) => snapshot.activity);
  const actions = useBackupActions();
  useChangeAnnouncement(ANNOUNCEMENTS[activity.status]);

  // A running task continues after leaving, and its outcome waits here.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (backup.getSnapshot().activity.status !== 'running') backup.dismissActivity();
      }),
    [backup, navigation],
  );

  function renderContent(): ReactElement {
    switch (activity.status) {
      case 'idle':
        return <BackupOverview actions={actions} />;
      case 'running':
        return <BackupProgress stage={activity.stage} percent={activity.percent} />;
      case 'cancelling':
        return <LoadingState label="Canceling" />;
      case 'saved':
        return <BackupSaved archive={activity.archive} />;
      case 'readyToShare':
        return <ShareBackup archive={activity.archive} />;
      case 'reviewing':
      case 'restored':
        return <RestoreReport {...activity} />;
      case 'failed':
        return <BackupFailed {...activity} actions={actions} />;
    }
  }

  return (
    <Screen
      // Each state starts scrolled to the top.
      key={activity.status}
      header={<ScreenHeader title="Backup" onBack={navigation.goBack} />}
      footer={'summary' in activity ? <RestoreActions {...activity} /> : undefined}
    >
      {renderContent()}
    </Screen>
  );
}
