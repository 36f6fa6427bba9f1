import type { DomainContext } from '../domainContext';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';

/** The snapshot is null until the first `refreshAvailability`, which loads the model's library. */
export interface SystemModelAvailability extends SnapshotSource<boolean | null> {
  refreshAvailability(): Promise<boolean>;
}

export function createSystemModelAvailability({
  appLifecycle,
  systemModel,
}: Pick<DomainContext, 'appLifecycle' | 'systemModel'>): SystemModelAvailability {
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore<boolean | null>(null);

  async function refreshAvailability(): Promise<boolean> {
    const isAvailable = await systemModel.isAvailable().catch(() => false);
    setSnapshot(isAvailable);
    return isAvailable;
  }

  // The user turns the system model on and off in the phone's settings, outside this app.
  appLifecycle.subscribe((state) => {
    if (state === 'active' && getSnapshot() !== null) void refreshAvailability();
  });

  return { getSnapshot, subscribe, refreshAvailability };
}
