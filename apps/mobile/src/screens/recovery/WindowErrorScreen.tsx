import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

interface WindowErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function WindowErrorScreen({ error, onRetry }: WindowErrorScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState title="Something went wrong" message={String(error)}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
