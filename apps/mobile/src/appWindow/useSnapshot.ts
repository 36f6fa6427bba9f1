import { useSyncExternalStore } from 'react';

import type { SnapshotSource } from '../domain/operations/snapshotStore';

export function useSnapshot<Snapshot>(source: SnapshotSource<Snapshot>): Snapshot;
/** Re-renders only when the selection changes. `select` must not construct a new object. */
export function useSnapshot<Snapshot, Selection>(
  source: SnapshotSource<Snapshot>,
  select: (snapshot: Snapshot) => Selection,
): Selection;
export function useSnapshot<Snapshot>(
  source: SnapshotSource<Snapshot>,
  select: (snapshot: Snapshot) => unknown = (snapshot) => snapshot,
): unknown {
  return useSyncExternalStore(source.subscribe, () => select(source.getSnapshot()));
}
