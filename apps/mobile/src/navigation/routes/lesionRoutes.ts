import type { ReactElement } from 'react';

export const lesionRoutes: ReactElement[] = [];
