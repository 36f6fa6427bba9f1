import type { BackupController } from '../backup/backupController';
import type { CareTimerController } from '../careSessions/careTimerController';
import type { DomainContext } from '../domainContext';
import type { HealthSharingController } from '../healthSharing/healthSharingController';
import type { ModelAssetController } from '../modelAssets/modelAssetController';
import { MODEL_KINDS } from '../modelAssets/modelManifest';
import { PHOTO_DIRECTORY } from '../photos/photo';
import type { PurchaseController } from '../purchases/purchaseController';
import type { ReminderController } from '../reminders/reminderController';
import type { SyncController } from '../sync/syncController';
import { clearPendingDeletion, removeFeatureKeys, type DeletionOptions } from './pendingDeletion';

export interface DeletionContext extends DomainContext {
  backup: BackupController;
  careTimer: CareTimerController;
  healthSharing: HealthSharingController;
  modelAssets: ModelAssetController;
  purchases: PurchaseController;
  reminders: ReminderController;
  sync: SyncController;
}

/**
 * Expects the pending flag to be set, and clears it last. Every step can be repeated, so after an
 * interruption the whole sequence simply runs again. Nothing is closed or recreated.
 */
export async function deleteAllData(
  context: DeletionContext,
  options: DeletionOptions,
): Promise<void> {
  const { database, keyValueStore, modelAssets, settings } = context;

  context.careTimer.reset();
  modelAssets.reset();
  await context.operations.runExclusively(async () => {
    await attemptAllSteps([
      () => context.sync.reset(),
      () => database.deleteAllRows(),
      () => database.purgeDeletedContent(),
      () => context.documentFiles.deletePath(PHOTO_DIRECTORY),
      () =>
        options.shouldRemoveModels && MODEL_KINDS.forEach((kind) => modelAssets.deleteModel(kind)),
      () => context.cacheCleaner.clearCaches(),
      () => context.reminders.reset(),
      () => context.healthSharing.reset(),
      () => context.backup.reset(),
    ]);

    // Whoever turned sync off must not find it on again.
    settings.reset(settings.getSnapshot().syncOn ? {} : { syncOn: false });
    removeFeatureKeys(keyValueStore);
    context.purchases.reset();
    clearPendingDeletion(keyValueStore);
  });
}

/**
 * Runs `steps` in order, and rejects with the first failure only after the last step. On a full
 * disk the database steps fail until the photos are gone.
 */
async function attemptAllSteps(steps: (() => unknown)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
