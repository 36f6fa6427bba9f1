import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ErrorDetails } from './ErrorDetails';

interface WindowErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function WindowErrorScreen({ error, onRetry }: WindowErrorScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="warning"
        title="Something went wrong"
        message="This screen stopped working. Everything you saved is still in your journal."
      >
        <Button label="Try again" icon={RotateCw} onPress={onRetry} />
      </EmptyState>
      <ErrorDetails error={error} />
    </Screen>
  );
}
