import type { ReactElement } from 'react';

export const modelAssetRoutes: ReactElement[] = [];
