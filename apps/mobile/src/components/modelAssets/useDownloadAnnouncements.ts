import type { DownloadSummary } from '../../domain/modelAssets/summarizeDownloads';
import { useChangeAnnouncement } from '../../ui/announcements';
import { getStateLabel } from './downloadText';

const ANNOUNCED_PERCENT_STEP = 25;

/** Announces each change of state, and the progress in quarters. A failure's banner speaks itself. */
export function useDownloadAnnouncements(name: string, summary: DownloadSummary): void {
  const percent =
    Math.floor((summary.progress * 100) / ANNOUNCED_PERCENT_STEP) * ANNOUNCED_PERCENT_STEP;
  const progressText = summary.state === 'downloading' && percent > 0 ? `, ${percent}%` : '';
  useChangeAnnouncement(
    summary.state === 'failed' ? null : `${name}: ${getStateLabel(summary)}${progressText}`,
  );
}
