import BookAlert from 'lucide-react-native/icons/book-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useDialogs } from '../../appWindow/dialogs';
import { TypedDeleteConfirmation } from '../../components/dataDeletion/TypedDeleteConfirmation';
import { isStorageFullError } from '../../domain/storage/isStorageFullError';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { ErrorDetails } from './ErrorDetails';

type RecoveryTask = 'retry' | 'export' | 'deleteAll';

const FAILURE_TITLES: Record<RecoveryTask, string> = {
  retry: 'Couldn’t open the journal',
  export: 'Couldn’t export the files',
  deleteAll: 'Couldn’t delete everything',
};

interface RecoveryScreenProps {
  error: unknown;
  /** Resolves after a failed launch too, which replaces `error`. */
  onRetry: () => Promise<void>;
  onExport: () => Promise<void>;
  onDeleteAll: () => Promise<void>;
}

function getAdvice(error: unknown): string {
  return isStorageFullError(error)
    ? 'This device is out of storage. Free up some space, then try again.'
    : 'Try again, and restart your device if that doesn’t help.';
}

export function RecoveryScreen({
  error,
  onRetry,
  onExport,
  onDeleteAll,
}: RecoveryScreenProps): ReactElement {
  const { showMessage } = useDialogs();
  const [runningTask, setRunningTask] = useState<RecoveryTask | null>(null);
  const [hasRetried, setHasRetried] = useState(false);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  // `useAction` needs the shared state, which does not exist while the journal is closed.
  async function runTask(task: RecoveryTask, perform: () => Promise<void>): Promise<void> {
    setRunningTask(task);
    try {
      await perform();
    } catch (taskError) {
      void showMessage({ title: FAILURE_TITLES[task], message: getAdvice(taskError) });
    } finally {
      setRunningTask(null);
    }
  }

  async function retry(): Promise<void> {
    await runTask('retry', onRetry);
    setHasRetried(true);
  }

  const isBusy = runningTask !== null;
  return (
    <Screen>
      <EmptyState
        icon={BookAlert}
        tone="warning"
        title="Your journal didn’t open"
        message={`Nothing has been erased. ${getAdvice(error)}`}
      >
        <Button
          label="Retry"
          icon={RotateCw}
          isLoading={runningTask === 'retry'}
          isDisabled={isBusy}
          onPress={() => void retry()}
        />
      </EmptyState>
      {hasRetried && !isBusy && (
        <Banner
          tone="warning"
          message="It still doesn’t open. You can export the files to keep a copy."
        />
      )}
      <Card>
        <ListRow
          icon={Share}
          title="Export raw files"
          subtitle={
            runningTask === 'export' ? 'Preparing the files…' : 'Keep a copy of what is stored'
          }
          isDisabled={isBusy}
          onPress={() => void runTask('export', onExport)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete All"
          subtitle="Start again with an empty journal"
          isDisabled={isBusy}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </Card>
      <ErrorDetails error={error} />
      {isDeleteSheetOpen && (
        <Sheet title="Delete everything?" onClose={() => setIsDeleteSheetOpen(false)}>
          <AppText color="textSecondary">
            This erases your photos, notes and care history from this device, and can’t be undone.
            Export the raw files first if you want a copy.
          </AppText>
          <TypedDeleteConfirmation
            isDeleting={runningTask === 'deleteAll'}
            onConfirm={() => void runTask('deleteAll', onDeleteAll)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
