import type { ReactElement } from 'react';

import { DeleteAllScreen } from '../../screens/dataDeletion/DeleteAllScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { defineRoute } from './defineRoute';

export const settingsRoutes: ReactElement[] = [
  defineRoute('Settings', SettingsScreen),
  defineRoute('DeleteAll', DeleteAllScreen),
];
