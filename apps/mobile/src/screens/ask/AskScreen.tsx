import type { ReactElement } from 'react';

import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';

export function AskScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Ask" />
    </Screen>
  );
}
