import { acceptDisclaimer } from '../../src/domain/settings/acceptDisclaimer';
import type { Scenarios } from './scenario';

export const appScenarios: Scenarios = {
  empty: {
    description: 'The disclaimer is accepted and there is no data',
    apply: acceptDisclaimer,
  },
  offline: {
    description: 'Airplane mode',
    apply: ({ networkMonitor }) => networkMonitor.setConnectionType('offline'),
  },
  diskFull: {
    description: 'No storage is left',
    apply({ disk }) {
      disk.freeBytes = 0;
    },
  },
  damagedDatabase: {
    description: 'The database fails to open',
    apply({ databaseDriver }) {
      databaseDriver.openError = new Error('database disk image is malformed');
    },
  },
  locked: {
    description: 'App lock is on and the prompt was cancelled',
    apply({ settings, authenticator }) {
      settings.update({ isAppLockOn: true });
      authenticator.result = 'cancelled';
    },
  },
  twoWindows: {
    description: 'Two iPad windows on one store',
    async apply({ windowManager }) {
      windowManager.supportsMultipleWindows = true;
      await windowManager.openWindow();
    },
  },
};
