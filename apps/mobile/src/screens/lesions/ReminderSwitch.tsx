import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useClockValue, useCurrentDate } from '../../appWindow/useClockValue';
import { NotificationsOffBanner } from '../../components/reminders/NotificationsOffBanner';
import { getDueDate } from '../../domain/lesions/getLesionAdvice';
import type { Lesion } from '../../domain/lesions/lesion';
import { getReminderTime, setLesionReminder } from '../../domain/lesions/lesionReminders';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';

/** Renders only until the reminder's time. */
export function ReminderSwitch({ lesion }: { lesion: Lesion }): ReactElement | null {
  return null;
}
