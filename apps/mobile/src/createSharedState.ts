import type { SharedState } from './appWindow/sharedState';
import { createAppLockController } from './domain/appLock/appLockController';
import { createAskController } from './domain/ask/askController';
import { createBackupController } from './domain/backup/backupController';
import { createCareTimerController } from './domain/careSessions/careTimerController';
import { createDataDeletionController } from './domain/dataDeletion/dataDeletionController';
import type { DomainContext } from './domain/domainContext';
import { createHealthSharingController } from './domain/healthSharing/healthSharingController';
import { createInferenceQueue } from './domain/inference/inferenceQueue';
import { createSystemModelAvailability } from './domain/inference/systemModelAvailability';
import { createModelAssetController } from './domain/modelAssets/modelAssetController';
import { createPackSearch } from './domain/packs/createPackSearch';
import { createPurchaseController } from './domain/purchases/purchaseController';
import { createReminderController } from './domain/reminders/reminderController';
import { createSyncController } from './domain/sync/syncController';

/** Throws when a controller's stored state is invalid. */
export function createSharedState(context: DomainContext): SharedState {
  const healthSharing = createHealthSharingController(context);
  const inferenceQueue = createInferenceQueue(context);
  const packSearch = createPackSearch();
  const systemModelAvailability = createSystemModelAvailability(context);
  const sharedState = {
    ...context,
    appLock: createAppLockController(context),
    ask: createAskController({ ...context, inferenceQueue, packSearch, systemModelAvailability }),
    backup: createBackupController(context),
    careTimer: createCareTimerController(context, healthSharing),
    healthSharing,
    inferenceQueue,
    modelAssets: createModelAssetController(context),
    packSearch,
    purchases: createPurchaseController(context),
    reminders: createReminderController(context),
    sync: createSyncController(context),
    systemModelAvailability,
  };
  return { ...sharedState, dataDeletion: createDataDeletionController(sharedState) };
}
