import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { Banner } from '../../ui/Banner';
import type { LabeledAction } from '../../ui/labeledAction';

/** Without `action`, it links to the system settings. */
export function NotificationsOffBanner({ action }: { action?: LabeledAction }): ReactElement {
  const { linkOpener } = useSharedState();
  const openSettings = useAction(() => linkOpener.openAppSettings(), 'Settings couldn’t be opened');
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      message="Reminders can’t appear until you allow notifications for this app."
      action={action ?? { label: 'Open Settings', onPress: openSettings.run }}
    />
  );
}
