import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useClockValue } from '../../appWindow/useClockValue';
import { NotificationsOffBanner } from '../../components/reminders/NotificationsOffBanner';
import { useNotificationPermission } from '../../components/reminders/useNotificationPermission';
import { getDueDate } from '../../domain/lesions/getLesionAdvice';
import type { Lesion } from '../../domain/lesions/lesion';
import { getReminderTime, setLesionReminder } from '../../domain/lesions/lesionReminders';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';

/** Renders only until the reminder's time. */
export function ReminderSwitch({ lesion }: { lesion: Lesion }): ReactElement | null {
  const context = useSharedState();
  const permission = useNotificationPermission();
  const reminderTime = getReminderTime(lesion);
  const isPast = useClockValue((currentTime) => reminderTime <= currentTime);

  const setReminder = useAction(async (isOn: boolean) => {
    await setLesionReminder(context, lesion.id, isOn);
    permission.reload();
  }, 'The reminder wasn’t changed');

  if (isPast) return null;
  const { dateFormatter } = context;
  return (
    <>
      <Card>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          subtitle={`${dateFormatter.formatDate(getDueDate(lesion), 'dayMonth')} at ${dateFormatter.formatTime(reminderTime)}`}
          isOn={lesion.isReminderOn}
          onChange={setReminder.run}
        />
      </Card>
      {permission.isDenied && <NotificationsOffBanner />}
    </>
  );
}
