import type { DomainContext } from '../domainContext';
import { createSnapshotStore, type SnapshotSource } from '../operations/snapshotStore';
import type { RecordChange, RecordVersion } from './recordChanges';

export type UndoScope = 'visitQuestions' | 'costEstimate';

export interface UndoableEdit {
  scope: UndoScope;
  /** Shown to the user, such as "Crown deleted". */
  description: string;
  /** Empty when the edit changed nothing. */
  changes: readonly RecordChange[];
}

export interface UndoResult {
  status: 'undone' | 'changedElsewhere' | 'deletedElsewhere';
  description: string;
}

/** One window's edits, oldest first. */
export interface UndoStack extends SnapshotSource<readonly UndoableEdit[]> {
  pushEdit(edit: UndoableEdit): void;
  /**
   * Reverts the latest edit in `scope`, unless one of its records has a version that this window
   * did not write. The edit leaves the stack either way. Returns null when there is none.
   */
  undoEdit(scope: UndoScope): UndoResult | null;
}

const MAX_EDIT_COUNT = 100;

export function createUndoStack({
  database,
  clock,
}: Pick<DomainContext, 'database' | 'clock'>): UndoStack {
  const { getSnapshot, subscribe, setSnapshot } = createSnapshotStore<readonly UndoableEdit[]>([]);

  return {
    getSnapshot,
    subscribe,
    pushEdit(edit) {
      if (edit.changes.length > 0) setSnapshot([...getSnapshot(), edit].slice(-MAX_EDIT_COUNT));
    },
    undoEdit(scope) {
      const edit = getSnapshot().findLast((candidate) => candidate.scope === scope);
      if (!edit) return null;
      const { changes, description } = edit;
      const remainingEdits = getSnapshot().filter((candidate) => candidate !== edit);

      const conflict = changes.find(
        (change) => change.readCurrentVersion(database) !== change.version,
      );
      if (conflict) {
        setSnapshot(remainingEdits);
        const isDeleted = conflict.readCurrentVersion(database) === null;
        return { status: isDeleted ? 'deletedElsewhere' : 'changedElsewhere', description };
      }

      database.write((transaction) => {
        for (const change of changes) change.revert(transaction, clock.getCurrentTime());
      });
      const revertedVersions = new Map(
        changes.map((change) => [
          getVersionKey(change, change.previousVersion),
          change.readCurrentVersion(database),
        ]),
      );
      setSnapshot(
        remainingEdits.map((earlierEdit) => replaceVersions(earlierEdit, revertedVersions)),
      );
      return { status: 'undone', description };
    },
  };
}

/** An undo restores a record's earlier values under a new version, which earlier edits must expect. */
function replaceVersions(
  edit: UndoableEdit,
  revertedVersions: ReadonlyMap<string, RecordVersion>,
): UndoableEdit {
  const changes = edit.changes.map((change) => ({
    ...change,
    version: revertedVersions.get(getVersionKey(change, change.version)) ?? change.version,
  }));
  return { ...edit, changes };
}

function getVersionKey(change: RecordChange, version: RecordVersion): string {
  return `${change.recordKey}@${version}`;
}
