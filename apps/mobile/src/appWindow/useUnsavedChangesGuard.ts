import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from './dialogs';

const discardChangesConfirmation = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface UnsavedChangesGuard {
  /** Call after a successful save, before navigating: the screen has not re-rendered by then. */
  allowLeaving: () => void;
}

/** Asks before a back button, a swipe or any other navigation removes the screen. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm(discardChangesConfirmation).then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
