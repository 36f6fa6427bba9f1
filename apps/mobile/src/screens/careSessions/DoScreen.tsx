import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function DoScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Do" />
    </Screen>
  );
}
