import Signal from 'lucide-react-native/icons/signal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRequiredStorageBytes } from '../../domain/modelAssets/modelAsset';
import type { DownloadSummary } from '../../domain/modelAssets/summarizeDownloads';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { ProgressBar } from '../../ui/ProgressBar';
import { space } from '../../ui/tokens';
import { FAILURE_TEXTS, formatRemainingTime, getStateLabel } from './downloadText';
import { useSizeFormatter } from './useSizeFormatter';

/** Sizes are shown to this precision. A required size rounds up to it, so that it is always enough. */
const SIZE_STEP_BYTES = 1e8;

function DownloadNotice({ summary }: { summary: DownloadSummary }): ReactElement | null {
  const { formatSize } = useSizeFormatter();
  const missingBytes = summary.bytes - summary.storedBytes;

  if (summary.failureReason) {
    const { title, message } = FAILURE_TEXTS[summary.failureReason];
    const requiredBytes =
      Math.ceil(getRequiredStorageBytes(missingBytes) / SIZE_STEP_BYTES) * SIZE_STEP_BYTES;
    const storageText =
      summary.failureReason === 'insufficientStorage'
        ? `This download needs ${formatSize(requiredBytes)} free. `
        : '';
    return <Banner tone="danger" title={title} message={storageText + message} />;
  }
  if (summary.pauseReason === 'cellular') {
    return (
      <Banner
        tone="warning"
        icon={Signal}
        title="You’re on cellular data"
        message={`${formatSize(missingBytes)} is left to download. Wait for Wi-Fi, or use your data plan.`}
      />
    );
  }
  if (summary.pauseReason === 'offline') {
    return (
      <Banner
        icon={WifiOff}
        message="You’re offline. The download continues when you’re back online."
      />
    );
  }
  return null;
}

/** The progress of a download that has started, and why it is not moving. */
export function DownloadStatus({
  name,
  summary,
}: {
  name: string;
  summary: DownloadSummary;
}): ReactElement {
  const { formatProgress } = useSizeFormatter();
  const hasProgress = summary.state !== 'failed' || summary.storedBytes > 0;

  return (
    <>
      {hasProgress && (
        <View style={styles.progress}>
          <View style={styles.line}>
            <AppText variant="label" style={styles.text}>
              {getStateLabel(summary)}
            </AppText>
            <AppText variant="label" color="accent" isTabular aria-hidden>
              {Math.floor(summary.progress * 100)}%
            </AppText>
          </View>
          <ProgressBar label={`${name} download`} progress={summary.progress} height={8} />
          <View style={styles.line}>
            <AppText variant="secondary" color="textSecondary" isTabular style={styles.text}>
              {formatProgress(summary)}
            </AppText>
            {summary.remainingSeconds !== null && (
              <AppText variant="secondary" color="textSecondary" style={styles.text}>
                {formatRemainingTime(summary.remainingSeconds)}
              </AppText>
            )}
          </View>
        </View>
      )}
      <DownloadNotice summary={summary} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  text: { flexShrink: 1 },
});
