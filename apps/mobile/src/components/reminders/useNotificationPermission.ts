import { useCallback } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAsyncRead } from '../../appWindow/useAsyncRead';

export function useNotificationPermission(): {
  isDenied: boolean;
  isUndetermined: boolean;
  reload: () => void;
} {
  const { localNotifications } = useSharedState();
  const { value, reload } = useAsyncRead(
    useCallback(() => localNotifications.getPermission(), [localNotifications]),
  );
  return { isDenied: value === 'denied', isUndetermined: value === 'undetermined', reload };
}
