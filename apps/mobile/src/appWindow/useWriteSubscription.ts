import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

import type { Unsubscribe } from '../services/subscription';
import { useSharedState } from './sharedState';

/**
 * Subscribes to database writes. A tab stays mounted after the user leaves it, so an unselected
 * tab is notified only when it is selected again; otherwise every write would run its queries.
 */
export function useWriteSubscription(): (listener: () => void) => Unsubscribe {
  const { database } = useSharedState();
  const navigation = use(NavigationContext);
  const routeKey = use(NavigationRouteContext)?.key;

  return useCallback(
    (listener) => {
      const unsubscribeFromWrites = database.subscribe(() => {
        const state = navigation?.getState();
        const isUnselectedTab =
          state?.type === 'tab' && state.routes[state.index]?.key !== routeKey;
        if (!isUnselectedTab) listener();
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      return () => {
        unsubscribeFromWrites();
        unsubscribeFromFocus?.();
      };
    },
    [database, navigation, routeKey],
  );
}
