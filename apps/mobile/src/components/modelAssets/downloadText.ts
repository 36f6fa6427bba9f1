import type { FailureReason, ModelState, PauseReason } from '../../domain/modelAssets/modelAsset';
import type { DownloadSummary } from '../../domain/modelAssets/summarizeDownloads';

export const HUB_NOTICE =
  'It is hosted in China and sees your IP address. Nothing from your journal is sent.';

export const STAY_IN_APP_NOTICE =
  'A download pauses when you leave the app, and continues where it stopped when you return.';

const STATE_LABELS: Record<ModelState, string> = {
  notDownloaded: 'Not downloaded',
  downloading: 'Downloading',
  paused: 'Paused',
  verifying: 'Checking the download',
  ready: 'Ready',
  failed: 'Download failed',
};

const PAUSE_LABELS: Record<PauseReason, string> = {
  user: 'Paused',
  background: 'Paused',
  cellular: 'Waiting for Wi-Fi',
  offline: 'Waiting for a connection',
  queued: 'Next in line',
};

export const FAILURE_TEXTS: Record<FailureReason, { title: string; message: string }> = {
  notFound: {
    title: 'The hub can’t find this model',
    message: 'It may have moved. Try again later, or check for an app update.',
  },
  hubError: {
    title: 'The hub had a problem',
    message: 'What you’ve downloaded so far is kept. Try again in a few minutes.',
  },
  connection: {
    title: 'The hub can’t be reached',
    message: 'What you’ve downloaded so far is kept. Check your connection, then try again.',
  },
  sizeMismatch: {
    title: 'The hub offered a different file',
    message:
      'Its size isn’t the expected one, so it wasn’t used. Try again later, or check for an app update.',
  },
  digestMismatch: {
    title: 'The download was damaged',
    message: 'A file didn’t pass its check and was deleted. Retry to download it again.',
  },
  insufficientStorage: {
    title: 'Not enough storage',
    message: 'Free up some space, then try again.',
  },
  fileSystem: {
    title: 'The model couldn’t be saved',
    message: 'Your journal isn’t affected. Try again, or restart the app if it keeps happening.',
  },
};

export function getStateLabel({ state, pauseReason }: DownloadSummary): string {
  return pauseReason ? PAUSE_LABELS[pauseReason] : STATE_LABELS[state];
}

export function formatRemainingTime(seconds: number): string {
  if (seconds < 60) return 'Under a minute left';
  const minutes = Math.round(seconds / 60);
  return minutes < 90
    ? `About ${minutes} min left`
    : `About ${Math.round(minutes / 60)} hours left`;
}
