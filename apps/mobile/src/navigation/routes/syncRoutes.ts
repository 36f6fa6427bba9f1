import type { ReactElement } from 'react';

import { PrivacyScreen } from '../../screens/sync/PrivacyScreen';
import { SyncedValuesScreen } from '../../screens/sync/SyncedValuesScreen';
import { defineRoute } from './defineRoute';

export const syncRoutes: ReactElement[] = [
  defineRoute('SyncedValues', SyncedValuesScreen),
  defineRoute('Privacy', PrivacyScreen),
];
