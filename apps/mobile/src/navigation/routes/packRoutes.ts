import type { ReactElement } from 'react';

export const packRoutes: ReactElement[] = [];
