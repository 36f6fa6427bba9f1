import { BackupScreen } from '../../screens/backup/BackupScreen';
import { defineRoute, type RouteElement } from './defineRoute';

export const backupRoutes: RouteElement[] = [defineRoute('Backup', BackupScreen)];
