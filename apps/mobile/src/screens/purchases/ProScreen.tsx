import type { ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import type { ScreenProps } from '../../routeTypes';
import { useChangeAnnouncement } from '../../ui/announcements';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ProOffer } from './ProOffer';
import { ProSubscription } from './ProSubscription';

export function ProScreen({ navigation }: ScreenProps<'Pro'>): ReactElement {
  const isProActive = useSetting('proActive');
  useChangeAnnouncement(isProActive ? 'Pro is active' : null);
  const header = <ScreenHeader title="Pro" onBack={navigation.goBack} />;
  return isProActive ? <ProSubscription header={header} /> : <ProOffer header={header} />;
}
