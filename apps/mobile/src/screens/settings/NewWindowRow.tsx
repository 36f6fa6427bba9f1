import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { ListRow } from '../../ui/ListRow';

export function NewWindowRow(): ReactElement {
  const { windowManager } = useSharedState();
  const openWindow = useAction(windowManager.openWindow, 'Couldn’t open a window');
  return (
    <ListRow
      icon={AppWindow}
      title="New window"
      subtitle="See two things side by side"
      hasChevron={false}
      onPress={() => openWindow.run()}
    />
  );
}
