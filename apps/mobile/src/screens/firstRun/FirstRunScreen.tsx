import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { acceptDisclaimer } from '../../domain/settings/acceptDisclaimer';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';

export function FirstRunScreen(): ReactElement {
  const sharedState = useSharedState();
  return (
    <Screen footer={<Button label="I understand" onPress={() => acceptDisclaimer(sharedState)} />}>
      <AppText>This app is educational only and does not replace a dental visit.</AppText>
    </Screen>
  );
}
