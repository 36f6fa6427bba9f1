import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function RecordScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Record" />
    </Screen>
  );
}
