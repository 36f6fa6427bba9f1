import type { ReactElement } from 'react';

export const syncRoutes: ReactElement[] = [];
