import type { ReactElement } from 'react';

export const backupRoutes: ReactElement[] = [];
