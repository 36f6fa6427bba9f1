import type { ReactElement } from 'react';

import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { defineRoute } from './defineRoute';

export const settingsRoutes: ReactElement[] = [defineRoute('Settings', SettingsScreen)];
