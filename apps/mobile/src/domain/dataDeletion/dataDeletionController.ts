import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import { deleteAllData, type DeletionContext } from './deleteAllData';
import { readPendingDeletion, writePendingDeletion, type DeletionOptions } from './pendingDeletion';

/** Unless it is `idle`, every window unmounts its screens; they mount anew afterwards. */
export type DeletionStatus = 'idle' | 'running' | 'failed';

export interface DataDeletionController extends SnapshotSource<DeletionStatus> {
  /** Rejects only when it could not start, with nothing deleted. */
  startDeletion(options: DeletionOptions): Promise<void>;
  /** Continues a deletion that failed or was interrupted, if there is one. */
  finishPendingDeletion(): Promise<void>;
}

export function createDataDeletionController(context: DeletionContext): DataDeletionController {
  const { getSnapshot, setSnapshot, subscribe } = createSnapshotStore<DeletionStatus>('idle');

  async function finishPendingDeletion(): Promise<void> {
    const options = readPendingDeletion(context.keyValueStore);
    if (!options || getSnapshot() === 'running') return;
    setSnapshot('running');
    try {
      await deleteAllData(context, options);
      setSnapshot('idle');
    } catch {
      setSnapshot('failed');
    }
  }

  return {
    getSnapshot,
    subscribe,
    async startDeletion(options) {
      writePendingDeletion(context.keyValueStore, options);
      await finishPendingDeletion();
    },
    finishPendingDeletion,
  };
}
