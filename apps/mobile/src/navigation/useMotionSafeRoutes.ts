import { cloneElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RouteElement } from './routes/defineRoute';

/** Under Reduce Motion every screen fades in, since the native stack would still slide it. */
export function useMotionSafeRoutes(routes: RouteElement[]): RouteElement[] {
  if (!useReducedMotion()) return routes;
  return routes.map((route) =>
    cloneElement(route, { options: { ...route.props.options, animation: 'fade' } }),
  );
}
