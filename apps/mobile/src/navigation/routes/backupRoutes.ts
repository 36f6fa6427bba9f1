import type { ReactElement } from 'react';

import { BackupScreen } from '../../screens/backup/BackupScreen';
import { defineRoute } from './defineRoute';

export const backupRoutes: ReactElement[] = [defineRoute('Backup', BackupScreen)];
