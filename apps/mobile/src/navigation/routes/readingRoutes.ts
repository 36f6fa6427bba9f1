import type { ReactElement } from 'react';

export const readingRoutes: ReactElement[] = [];
