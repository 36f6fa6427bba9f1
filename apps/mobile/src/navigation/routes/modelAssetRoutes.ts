import type { ReactElement } from 'react';

import { ModelsScreen } from '../../screens/modelAssets/ModelsScreen';
import { defineRoute } from './defineRoute';

export const modelAssetRoutes: ReactElement[] = [defineRoute('Models', ModelsScreen)];
