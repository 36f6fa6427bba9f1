import type { ReactElement } from 'react';

import { PackDetailScreen } from '../../screens/packs/PackDetailScreen';
import { UrgentHelpScreen } from '../../screens/urgentCare/UrgentHelpScreen';
import { defineRoute } from './defineRoute';

export const packRoutes: ReactElement[] = [
  defineRoute('PackDetail', PackDetailScreen),
  defineRoute('UrgentHelp', UrgentHelpScreen),
];
