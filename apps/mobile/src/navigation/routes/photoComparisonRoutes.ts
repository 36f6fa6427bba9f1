import type { ReactElement } from 'react';

export const photoComparisonRoutes: ReactElement[] = [];
