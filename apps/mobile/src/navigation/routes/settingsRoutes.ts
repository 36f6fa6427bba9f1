import { DeleteAllScreen } from '../../screens/dataDeletion/DeleteAllScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { defineRoute, type RouteElement } from './defineRoute';

export const settingsRoutes: RouteElement[] = [
  defineRoute('Settings', SettingsScreen),
  defineRoute('DeleteAll', DeleteAllScreen),
];
