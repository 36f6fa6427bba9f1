import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';

/** Unmounts its children during Delete All, which discards this window's navigation and undo stack. */
export function DataDeletionGate({ children }: { children: ReactNode }): ReactNode {
  const { dataDeletion } = useSharedState();
  const status = useSnapshot(dataDeletion);

  if (status === 'idle') return children;
  return (
    <Screen>
      {status === 'running' ? (
        <LoadingState label="Deleting everything…" />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Delete All didn’t finish"
          message="Some of your data may still be on this device. Try again. If that doesn’t help, close the app and open it again."
        >
          <Button label="Try again" onPress={() => void dataDeletion.finishPendingDeletion()} />
        </EmptyState>
      )}
    </Screen>
  );
}
