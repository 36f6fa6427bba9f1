import type { ReactElement } from 'react';

export const visitPlanningRoutes: ReactElement[] = [];
