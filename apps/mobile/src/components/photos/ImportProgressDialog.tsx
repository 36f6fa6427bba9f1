import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ProgressBar } from '../../ui/ProgressBar';
import type { ImportProgress } from './usePhotoImport';

export function ImportProgressDialog({
  completedCount,
  totalCount,
  stop,
}: ImportProgress): ReactElement {
  const currentNumber = Math.min(completedCount + 1, totalCount);
  return (
    <Dialog
      title={
        totalCount === 1 ? 'Adding your photo' : `Adding photo ${currentNumber} of ${totalCount}`
      }
      message="Location and camera details are left out."
      onDismiss={stop}
    >
      <ProgressBar label="Photos added" progress={completedCount / totalCount} />
      {totalCount > 1 && <Button label="Stop" variant="text" onPress={stop} />}
    </Dialog>
  );
}
