import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function YouScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="You" />
    </Screen>
  );
}
