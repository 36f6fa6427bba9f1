import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useClockValue } from '../../appWindow/useClockValue';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { isBackupReminderDue } from '../../domain/backup/backupReminder';
import { formatCount } from '../../domain/text/formatCount';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { useBackupStatus } from './useBackupStatus';

/** Renders nothing until the reminder is due. */
export function BackupReminder(): ReactElement | null {
  const navigation = useNavigation();
  const { backup } = useSharedState();
  const history = useSnapshot(backup, (snapshot) => snapshot.history);
  const { unsavedPhotoCount } = useBackupStatus();
  const isDue = useClockValue((time) => isBackupReminderDue(history, unsavedPhotoCount, time));
  const dismissal = useAction(backup.dismissReminder, 'The reminder couldn’t be hidden');

  if (!isDue) return null;
  return (
    <>
      <SectionHeader title="Keeping your photos safe" />
      <Card>
        <ListRow
          icon={Archive}
          title="Save a backup"
          subtitle={`${formatCount(unsavedPhotoCount, 'photo')} not in a backup yet`}
          hasChevron={false}
          onPress={() => navigation.navigate('Backup')}
          accessory={
            <IconButton
              icon={X}
              label="Hide backup reminder"
              variant="plain"
              onPress={dismissal.run}
            />
          }
        />
      </Card>
    </>
  );
}
