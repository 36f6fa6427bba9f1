import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ViewerScreen } from './ViewerScreen';

/** Shown when another window deletes one of the pair. */
export function DeletedPhotoScreen({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <ViewerScreen header={<ScreenHeader title="Compare" onBack={onBack} />}>
      <EmptyState
        icon={ImageOff}
        title="A photo was deleted"
        message="Go back to choose another pair."
      >
        <Button label="Go back" onPress={onBack} />
      </EmptyState>
    </ViewerScreen>
  );
}
