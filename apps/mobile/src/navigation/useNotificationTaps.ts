import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSharedState } from '../appWindow/sharedState';
import { useWindowState } from '../appWindow/useWindowState';
import { parseLesionNotificationId } from '../domain/lesions/lesionReminders';

function getNavigationAction(notificationId: string): NavigationAction {
  const lesionId = parseLesionNotificationId(notificationId);
  if (lesionId) return StackActions.push('LesionDetail', { lesionId });
  const isCareReminder = notificationId === 'morning' || notificationId === 'evening';
  return StackActions.popTo('Tabs', { screen: isCareReminder ? 'Do' : 'You' });
}

/** Opens the screen that a tapped notification is about, in the first window that is active. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { localNotifications } = useSharedState();
  const isActive = useWindowState() === 'active';

  useEffect(() => {
    if (!isActive) return;
    function openTappedNotification(): void {
      const notificationId = localNotifications.takeTappedNotificationId();
      if (notificationId !== null) navigation.dispatch(getNavigationAction(notificationId));
    }
    // The tap that launches or foregrounds the app arrives before this subscription exists.
    openTappedNotification();
    return localNotifications.subscribeToTaps(openTappedNotification);
  }, [isActive, localNotifications, navigation]);
}
