import type { ReactElement } from 'react';

export const timelineRoutes: ReactElement[] = [];
