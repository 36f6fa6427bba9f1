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
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { space } from '../../ui/tokens';
import { DownloadButton } from './DownloadButton';
import { DownloadStatus } from './DownloadStatus';
import { HUB_NOTICE, STAY_IN_APP_NOTICE } from './downloadText';
import { useSizeFormatter } from './useSizeFormatter';

/** Downloads the models in `kinds` as one. Renders nothing once they are all ready. */
export function GetModelCard({ kinds }: { kinds: readonly ModelKind[] }): ReactElement | null {
  const navigation = useNavigation();
  const snapshot = useSnapshot(useSharedState().modelAssets);
  const { formatSize } = useSizeFormatter();

  const assets = kinds.map((kind) => snapshot[kind]);
  const summary = summarizeDownloads(assets);
  if (summary.state === 'ready') return null;

  const hasStarted = summary.state !== 'notDownloaded';
  const size = formatSize(hasStarted ? summary.bytes : summary.bytes - summary.storedBytes);
  const licenses = [...new Set(assets.map((asset) => asset.license))].join(', ');

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={Cpu} size={44} />
        <View style={styles.titles}>
          <AppText role="heading" variant="headline">
            One download, then it works offline
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {size} · {licenses} license
          </AppText>
        </View>
      </View>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1, gap: 1 },
  buttons: { marginBottom: -space.sm },
});
