import { createEmitter, type Unsubscribe } from '../../services/subscription';

/** In-memory state that a window reads with `useSnapshot`. A snapshot is never mutated. */
export interface SnapshotSource<Snapshot> {
  getSnapshot: () => Snapshot;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface SnapshotStore<Snapshot> extends SnapshotSource<Snapshot> {
  setSnapshot: (snapshot: Snapshot) => void;
}

export function createSnapshotStore<Snapshot>(initialSnapshot: Snapshot): SnapshotStore<Snapshot> {
  const changes = createEmitter();
  let currentSnapshot = initialSnapshot;
  return {
    getSnapshot: () => currentSnapshot,
    subscribe: changes.subscribe,
    setSnapshot(snapshot) {
      currentSnapshot = snapshot;
      changes.emit();
    },
  };
}
