import type { BackupStage } from '../../domain/backup/backupTask';

export const STAGE_LABELS: Record<BackupStage, string> = {
  collecting: 'Gathering your journal',
  archiving: 'Packing your backup',
  saving: 'Saving your backup',
  extracting: 'Checking your backup',
  restoring: 'Restoring your journal',
};
