import type { ReactElement } from 'react';

export const photoRoutes: ReactElement[] = [];
