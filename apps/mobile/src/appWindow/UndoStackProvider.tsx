import { createContext, useState, type ReactElement, type ReactNode } from 'react';

import { createUndoStack, type UndoStack } from '../domain/undo/createUndoStack';
import { useSharedState } from './sharedState';
import { useRequiredContext } from './useRequiredContext';

const UndoStackContext = createContext<UndoStack | null>(null);

export function UndoStackProvider({ children }: { children: ReactNode }): ReactElement {
  const sharedState = useSharedState();
  const [undoStack] = useState(() => createUndoStack(sharedState));
  return <UndoStackContext value={undoStack}>{children}</UndoStackContext>;
}

export function useUndoStack(): UndoStack {
  return useRequiredContext(UndoStackContext, 'UndoStackContext');
}
