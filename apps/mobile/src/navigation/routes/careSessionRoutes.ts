import type { ReactElement } from 'react';

export const careSessionRoutes: ReactElement[] = [];
