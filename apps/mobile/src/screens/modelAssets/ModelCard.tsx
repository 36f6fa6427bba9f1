import Check from 'lucide-react-native/icons/check';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import TextIcon from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { DownloadButton } from '../../components/modelAssets/DownloadButton';
import { DownloadCard } from '../../components/modelAssets/DownloadCard';
import { DownloadStatus } from '../../components/modelAssets/DownloadStatus';
import { useDownloadAnnouncements } from '../../components/modelAssets/useDownloadAnnouncements';
import { useSizeFormatter } from '../../components/modelAssets/useSizeFormatter';
import type { ModelKind } from '../../domain/modelAssets/modelManifest';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chip } from '../../ui/Chip';
import { space } from '../../ui/tokens';

const APPEARANCES = {
  vision: { name: 'Vision model', icon: ScanEye },
  text: { name: 'Text model', icon: TextIcon },
};

export function ModelCard({ kind, purpose }: { kind: ModelKind; purpose: string }): ReactElement {
  const { modelAssets } = useSharedState();
  const asset = useSnapshot(modelAssets, (assets) => assets[kind]);
  const { formatSize } = useSizeFormatter();
  const { confirm } = useDialogs();
  const { name, icon } = APPEARANCES[kind];
  const isReady = asset.state === 'ready';
  const isUnfinished = !isReady && asset.state !== 'notDownloaded';
  useDownloadAnnouncements(name, asset);

  const deletion = useAction(async () => {
    const confirmation = isReady
      ? {
          title: `Delete the ${name.toLowerCase()}?`,
          message: `This frees ${formatSize(asset.bytes)}. Your photos and saved readings stay, and you can download it again.`,
          confirmLabel: 'Delete',
        }
      : {
          title: 'Cancel this download?',
          message: 'The part you’ve downloaded so far will be deleted.',
          confirmLabel: 'Cancel download',
          cancelLabel: 'Keep it',
        };
    if (asset.storedBytes === 0 || (await confirm({ ...confirmation, isDestructive: true }))) {
      modelAssets.deleteModel(kind);
    }
  }, 'The model couldn’t be deleted');

  const downloadButton = (
    <DownloadButton kinds={[kind]} summary={asset} startLabel="Download" modelName={name} />
  );

  return (
    <DownloadCard
      icon={icon}
      title={name}
      subtitle={`${formatSize(asset.bytes)} · ${asset.displayName}`}
    >
      <AppText variant="secondary">{purpose}</AppText>

      {asset.state === 'notDownloaded' && modelAssets.hasEnoughMemory() && downloadButton}
      {isUnfinished && (
        <>
          <DownloadStatus name={name} summary={asset} />
          <ButtonRow>
            {downloadButton}
            <Button
              label="Cancel"
              aria-label={`Cancel, ${name}`}
              variant="text"
              onPress={deletion.run}
            />
          </ButtonRow>
        </>
      )}
      {isReady && (
        <View style={styles.readyRow}>
          <Chip label="Ready" icon={Check} />
          <Button
            label="Delete"
            aria-label={`Delete, ${name}`}
            variant="text"
            isCompact
            onPress={deletion.run}
          />
        </View>
      )}
    </DownloadCard>
  );
}

const styles = StyleSheet.create({
  readyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
