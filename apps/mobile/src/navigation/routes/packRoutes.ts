import { PackDetailScreen } from '../../screens/packs/PackDetailScreen';
import { UrgentHelpScreen } from '../../screens/urgentCare/UrgentHelpScreen';
import { defineRoute, type RouteElement } from './defineRoute';

export const packRoutes: RouteElement[] = [
  defineRoute('PackDetail', PackDetailScreen),
  defineRoute('UrgentHelp', UrgentHelpScreen),
];
