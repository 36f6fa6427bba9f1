import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ComponentProps, ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import type { ModelKind } from '../../domain/modelAssets/modelManifest';
import type { DownloadSummary } from '../../domain/modelAssets/summarizeDownloads';
import { Button } from '../../ui/Button';

interface DownloadButtonProps {
  kinds: readonly ModelKind[];
  summary: DownloadSummary;
  /** The label before anything is downloaded. */
  startLabel: string;
  /** Added to the accessible name where a screen has several of these buttons. */
  modelName?: string;
}

/** The next step of a download: start, pause, resume, retry or allow cellular data. */
export function DownloadButton({
  kinds,
  summary,
  startLabel,
  modelName,
}: DownloadButtonProps): ReactElement {
  const { modelAssets } = useSharedState();
  const downloadModels = (): void => kinds.forEach((kind) => modelAssets.downloadModel(kind));
  // From the end of the queue, so that pausing one model does not start the next.
  const pauseModels = (): void =>
    [...kinds].reverse().forEach((kind) => modelAssets.pauseDownload(kind));

  function getButtonProps(): ComponentProps<typeof Button> {
    if (summary.state === 'notDownloaded')
      return { label: startLabel, icon: Download, onPress: downloadModels };
    if (summary.state === 'failed')
      return { label: 'Retry', icon: RotateCw, onPress: downloadModels };
    if (summary.pauseReason === 'user')
      return { label: 'Resume', icon: Play, onPress: downloadModels };
    if (summary.pauseReason === 'cellular') {
      return { label: 'Use cellular', onPress: () => modelAssets.confirmCellular() };
    }
    return {
      label: 'Pause',
      icon: Pause,
      variant: 'secondary',
      isDisabled: summary.state === 'verifying',
      onPress: pauseModels,
    };
  }

  const buttonProps = getButtonProps();
  return <Button {...buttonProps} aria-label={modelName && `${buttonProps.label}, ${modelName}`} />;
}
