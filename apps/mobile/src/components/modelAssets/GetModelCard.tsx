import { useNavigation } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import type { ModelKind } from '../../domain/modelAssets/modelManifest';
import { summarizeDownloads } from '../../domain/modelAssets/summarizeDownloads';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { space } from '../../ui/tokens';
import { DownloadButton } from './DownloadButton';
import { DownloadCard } from './DownloadCard';
import { DownloadStatus } from './DownloadStatus';
import { HUB_NOTICE, STAY_IN_APP_NOTICE } from './downloadText';
import { useDownloadAnnouncements } from './useDownloadAnnouncements';
import { useSizeFormatter } from './useSizeFormatter';

/** Downloads the models in `kinds` as one. Renders nothing once they are all ready. */
export function GetModelCard({ kinds }: { kinds: readonly ModelKind[] }): ReactElement | null {
  const navigation = useNavigation();
  const snapshot = useSnapshot(useSharedState().modelAssets);
  const { formatSize } = useSizeFormatter();

  const assets = kinds.map((kind) => snapshot[kind]);
  const summary = summarizeDownloads(assets);
  useDownloadAnnouncements('Model', summary);
  if (summary.state === 'ready') return null;

  const hasStarted = summary.state !== 'notDownloaded';
  const size = formatSize(hasStarted ? summary.bytes : summary.bytes - summary.storedBytes);
  const licenses = [...new Set(assets.map((asset) => asset.license))].join(', ');

  return (
    <DownloadCard
      icon={Cpu}
      title="Readings need a download"
      subtitle={`${size} · ${licenses} license`}
    >
      {hasStarted && <DownloadStatus name="Model" summary={summary} />}
      <AppText variant="secondary" color="textSecondary">
        {hasStarted
          ? STAY_IN_APP_NOTICE
          : `The files come from ModelScope, a public model hub. ${HUB_NOTICE}`}
      </AppText>
      <View style={styles.buttons}>
        <DownloadButton kinds={kinds} summary={summary} startLabel="Get model" />
        <Button label="Open Models" variant="text" onPress={() => navigation.navigate('Models')} />
      </View>
    </DownloadCard>
  );
}

const styles = StyleSheet.create({
  buttons: { marginBottom: -space.sm },
});
