import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { summarizeDownloads } from '../../domain/modelAssets/summarizeDownloads';
import { formatCount } from '../../domain/text/formatCount';
import { ProgressBar } from '../../ui/ProgressBar';
import { RouteRow } from '../splitView/RouteRow';
import { getStateLabel } from './downloadText';
import { useSizeFormatter } from './useSizeFormatter';

export function ModelsRow(): ReactElement {
  const snapshot = useSnapshot(useSharedState().modelAssets);
  const { formatSize, formatProgress } = useSizeFormatter();

  const assets = Object.values(snapshot).filter(({ state }) => state !== 'notDownloaded');
  const summary = summarizeDownloads(assets);
  const hasProgress = summary.state !== 'ready' && summary.state !== 'failed';

  function getSubtitle(): string {
    if (assets.length === 0) return 'For reading photos on-device';
    if (summary.state === 'ready')
      return `${formatCount(assets.length, 'model')} ready · ${formatSize(summary.bytes)}`;
    return hasProgress
      ? `${getStateLabel(summary)} · ${formatProgress(summary)}`
      : getStateLabel(summary);
  }

  return (
    <RouteRow title="Models" subtitle={getSubtitle()} icon={Cpu} target={{ name: 'Models' }}>
      {hasProgress && <ProgressBar label="Model download" progress={summary.progress} />}
    </RouteRow>
  );
}
