import { createContext } from 'react';

import type { RootStackParamList } from '../../routeTypes';

/** A route name with the parameters that it requires. */
export type RouteTarget = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

export interface ListSelection {
  isSelected: (target: RouteTarget) => boolean;
  selectTarget: (target: RouteTarget) => void;
}

/** Provided to the list of a split view while its detail pane is visible. */
export const ListSelectionContext = createContext<ListSelection | null>(null);
