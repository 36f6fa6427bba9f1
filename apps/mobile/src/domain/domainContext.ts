import type { AppDatabase } from '../database/appDatabase';
import type { Services } from '../services/services';
import { createDateFormatter, type DateFormatter } from './dates/dateFormatter';
import { createOperationRegistry, type OperationRegistry } from './operations/operationRegistry';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';

/** What domain functions depend on. Each declares the part it uses with `Pick`. */
export interface DomainContext extends Services {
  database: AppDatabase;
  settings: SettingsStore;
  operations: OperationRegistry;
  dateFormatter: DateFormatter;
}

export function createDomainContext<Provided extends Services>(
  services: Provided,
  database: AppDatabase,
): Provided & DomainContext {
  return {
    ...services,
    database,
    settings: createSettingsStore(services.keyValueStore),
    operations: createOperationRegistry(),
    dateFormatter: createDateFormatter(services.deviceInfo.getLocale()),
  };
}
