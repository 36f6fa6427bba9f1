import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useUndoableEdits } from '../../appWindow/useUndoableEdits';
import { useUnsavedChangesGuard } from '../../appWindow/useUnsavedChangesGuard';
import type { UndoableEdit } from '../../domain/undo/createUndoStack';

/** Guards a form screen's unsaved changes. `submitEdit` applies an edit once, then closes the screen. */
export function useUndoableForm(hasUnsavedChanges: boolean): {
  submitEdit: (writeEdit: () => UndoableEdit) => void;
} {
  const navigation = useNavigation();
  const { applyEdit } = useUndoableEdits();
  const { allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);
  // The screen stays pressable while it animates out.
  const isSubmitted = useRef(false);

  return {
    submitEdit(writeEdit) {
      if (isSubmitted.current) return;
      applyEdit(writeEdit, () => {
        isSubmitted.current = true;
        allowLeaving();
        navigation.goBack();
      });
    },
  };
}
