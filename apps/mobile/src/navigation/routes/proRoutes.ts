import type { ReactElement } from 'react';

export const proRoutes: ReactElement[] = [];
