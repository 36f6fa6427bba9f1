import { PrivacyScreen } from '../../screens/sync/PrivacyScreen';
import { SyncedValuesScreen } from '../../screens/sync/SyncedValuesScreen';
import { defineRoute, type RouteElement } from './defineRoute';

export const syncRoutes: RouteElement[] = [
  defineRoute('SyncedValues', SyncedValuesScreen),
  defineRoute('Privacy', PrivacyScreen),
];
