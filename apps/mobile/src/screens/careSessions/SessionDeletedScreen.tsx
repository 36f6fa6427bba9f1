import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** Shown in place of a session that another window has deleted. */
export function SessionDeletedScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyState icon={Trash} title="Session deleted" message="It’s no longer in your record.">
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
