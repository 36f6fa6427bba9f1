import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useUndoStack } from '../../appWindow/UndoStackProvider';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { useUndoableEdits } from '../../appWindow/useUndoableEdits';
import type { UndoScope } from '../../domain/undo/createUndoStack';
import { IconButton } from '../../ui/IconButton';

/** Keeps undo reachable after the toast has gone. Hidden while there is nothing to undo. */
export function UndoButton({ scope }: { scope: UndoScope }): ReactElement | null {
  const { undoEdit } = useUndoableEdits();
  const canUndo = useSnapshot(useUndoStack(), (edits) =>
    edits.some((edit) => edit.scope === scope),
  );
  return canUndo ? (
    <IconButton icon={Undo2} label="Undo last change" onPress={() => undoEdit(scope)} />
  ) : null;
}
