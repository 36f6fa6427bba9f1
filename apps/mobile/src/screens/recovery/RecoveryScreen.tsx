import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => Promise<void>;
  onExport: () => Promise<void>;
  onDeleteAll: () => Promise<void>;
}

export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState title="Your journal could not be opened" message={String(error)}>
        <Button label="Retry" onPress={() => void onRetry()} />
      </EmptyState>
    </Screen>
  );
}
