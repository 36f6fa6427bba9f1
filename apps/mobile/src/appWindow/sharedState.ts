import { createContext } from 'react';

import type { AppLockController } from '../domain/appLock/appLockController';
import type { AskController } from '../domain/ask/askController';
import type { BackupController } from '../domain/backup/backupController';
import type { CareTimerController } from '../domain/careSessions/careTimerController';
import type { DataDeletionController } from '../domain/dataDeletion/dataDeletionController';
import type { DomainContext } from '../domain/domainContext';
import type { HealthSharingController } from '../domain/healthSharing/healthSharingController';
import type { InferenceQueue } from '../domain/inference/inferenceQueue';
import type { SystemModelAvailability } from '../domain/inference/systemModelAvailability';
import type { ModelAssetController } from '../domain/modelAssets/modelAssetController';
import type { PackSearch } from '../domain/packs/createPackSearch';
import type { PurchaseController } from '../domain/purchases/purchaseController';
import type { ReminderController } from '../domain/reminders/reminderController';
import type { SyncController } from '../domain/sync/syncController';
import { useRequiredContext } from './useRequiredContext';

/** What all windows share: the services, the stores and one controller per long-lived activity. */
export interface SharedState extends DomainContext {
  appLock: AppLockController;
  ask: AskController;
  backup: BackupController;
  careTimer: CareTimerController;
  dataDeletion: DataDeletionController;
  healthSharing: HealthSharingController;
  inferenceQueue: InferenceQueue;
  modelAssets: ModelAssetController;
  packSearch: PackSearch;
  purchases: PurchaseController;
  reminders: ReminderController;
  sync: SyncController;
  systemModelAvailability: SystemModelAvailability;
}

export const SharedStateContext = createContext<SharedState | null>(null);

export function useSharedState(): SharedState {
  return useRequiredContext(SharedStateContext, 'SharedStateContext');
}
