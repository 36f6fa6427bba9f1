import type { ReactElement } from 'react';

import { LearnScreen } from '../../screens/packs/LearnScreen';
import { PackDetailScreen } from '../../screens/packs/PackDetailScreen';
import { UrgentHelpScreen } from '../../screens/urgentCare/UrgentHelpScreen';
import { defineRoute } from './defineRoute';

export const packRoutes: ReactElement[] = [
  defineRoute('Learn', LearnScreen),
  defineRoute('PackDetail', PackDetailScreen),
  defineRoute('UrgentHelp', UrgentHelpScreen),
];
