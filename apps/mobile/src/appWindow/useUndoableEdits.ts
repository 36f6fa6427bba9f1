import type { UndoableEdit, UndoScope } from '../domain/undo/createUndoStack';
import { useDialogs } from './dialogs';
import { useToast } from './toasts';
import { useUndoStack } from './UndoStackProvider';
import { useAction } from './useAction';

const CONFLICT_MESSAGES = {
  changedElsewhere: 'It has since been changed in another window, so it was left as it is.',
  deletedElsewhere: 'It has since been deleted in another window.',
};

interface UndoableEdits {
  /** Runs `writeEdit` and offers Undo in a toast. `onApplied` is not called when the write fails. */
  applyEdit: (writeEdit: () => UndoableEdit, onApplied?: () => void) => void;
  undoEdit: (scope: UndoScope) => void;
}

export function useUndoableEdits(): UndoableEdits {
  const undoStack = useUndoStack();
  const { showToast } = useToast();
  const { showMessage } = useDialogs();

  const { run: undoEdit } = useAction((scope: UndoScope): void => {
    const result = undoStack.undoEdit(scope);
    if (!result) return;
    if (result.status !== 'undone') {
      void showMessage({
        title: 'Can’t undo that change',
        message: CONFLICT_MESSAGES[result.status],
      });
      return;
    }
    showToast({ message: `Undone: ${result.description}` });
  }, 'Couldn’t undo');

  const { run: applyEdit } = useAction((writeEdit: () => UndoableEdit, onApplied?: () => void) => {
    const edit = writeEdit();
    undoStack.pushEdit(edit);
    if (edit.changes.length > 0) {
      showToast({
        message: edit.description,
        action: { label: 'Undo', onPress: () => undoEdit(edit.scope) },
      });
    }
    onApplied?.();
  }, 'Couldn’t save');

  return { applyEdit, undoEdit };
}
