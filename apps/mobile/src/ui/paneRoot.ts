import { NavigationRouteContext } from '@react-navigation/native';
import { createContext, use } from 'react';

/** The route key of the detail pane's first screen, while the list is visible beside it. */
export const PaneRootKeyContext = createContext<string | null>(null);

/** True for a screen that has nothing to go back to, because its list is already visible. */
export function useIsPaneRoot(): boolean {
  return use(NavigationRouteContext)?.key === use(PaneRootKeyContext);
}
