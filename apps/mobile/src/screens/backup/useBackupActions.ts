import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';

export interface BackupActions {
  saveBackup: () => void;
  sendBackup: () => void;
  restoreBackup: () => void;
}

/** Tasks are not awaited inside `useAction`, which holds the app lock back while it runs. */
export function useBackupActions(): BackupActions {
  const { backup, documentPicker } = useSharedState();

  const saving = useAction(async () => {
    const directory = await documentPicker.pickDirectory();
    if (directory) void backup.saveBackup(directory);
  }, 'That folder couldn’t be opened');

  const restoring = useAction(async () => {
    const file = await documentPicker.pickFile();
    if (file) void backup.restoreBackup(file);
  }, 'That file couldn’t be opened');

  return {
    saveBackup: () => saving.run(),
    sendBackup: () => void backup.prepareSharedBackup(),
    restoreBackup: () => restoring.run(),
  };
}
