import Camera from 'lucide-react-native/icons/camera';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

import { useAction } from '../../appWindow/useAction';
import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { TimeField } from '../../components/forms/TimeField';
import { NotificationsOffBanner } from '../../components/reminders/NotificationsOffBanner';
import { useNotificationPermission } from '../../components/reminders/useNotificationPermission';
import {
  REMINDER_IDS,
  type ReminderId,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { PhotoDayRows } from './PhotoDayRows';

const REMINDER_ROWS = {
  morning: { icon: Sunrise, title: 'Morning', subtitle: 'Opens the timer' },
  evening: { icon: Moon, title: 'Evening', subtitle: 'Opens the timer' },
  photoDay: { icon: Camera, title: 'Photo day', subtitle: 'Opens your photos' },
};

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { localNotifications, reminders } = useSharedState();
  const reminderSettings = useSnapshot(reminders);
  const permission = useNotificationPermission();

  const updateReminder = useAction(
    async (id: ReminderId, changes: Partial<ReminderSettings['photoDay']>) => {
      await reminders.updateReminder(id, changes);
      permission.reload();
    },
    'The reminder wasn’t changed',
  );
  const allowNotifications = useAction(async () => {
    await localNotifications.requestPermission();
    await reminders.rescheduleReminders();
    permission.reload();
  }, 'Notifications weren’t turned on');

  // A device restore brings back the reminders, but not the permission.
  const isPromptNeeded =
    permission.isUndetermined && REMINDER_IDS.some((id) => reminderSettings[id].isOn);

  return (
    <Screen header={<ScreenHeader title="Reminders" onBack={() => navigation.goBack()} />}>
      {permission.isDenied && <NotificationsOffBanner />}
      {isPromptNeeded && (
        <NotificationsOffBanner
          action={{ label: 'Allow notifications', onPress: allowNotifications.run }}
        />
      )}
      {REMINDER_IDS.map((id) => {
        const { isOn, hour, minute } = reminderSettings[id];
        return (
          <Card key={id}>
            <SwitchRow
              {...REMINDER_ROWS[id]}
              isOn={isOn}
              onChange={(value) => updateReminder.run(id, { isOn: value })}
            />
            {isOn && id === 'photoDay' && (
              <PhotoDayRows
                reminder={reminderSettings.photoDay}
                onChange={(changes) => updateReminder.run(id, changes)}
              />
            )}
            {isOn && (
              <TimeField
                label={`${REMINDER_ROWS[id].title} time`}
                value={{ hour, minute }}
                onChange={(time) => updateReminder.run(id, time)}
              />
            )}
          </Card>
        );
      })}
      <AppText variant="secondary" color="textSecondary" align="center">
        Reminders are scheduled on this device. Their wording says nothing about your journal.
      </AppText>
    </Screen>
  );
}
