import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { useSystemModelAvailability } from '../../components/inference/useSystemModelAvailability';
import { HUB_NOTICE, STAY_IN_APP_NOTICE } from '../../components/modelAssets/downloadText';
import { isTransferring } from '../../domain/modelAssets/modelAsset';
import { MODEL_MANIFEST } from '../../domain/modelAssets/modelManifest';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { ModelCard } from './ModelCard';

const LICENSES = [...new Set(Object.values(MODEL_MANIFEST).map((model) => model.license))].join(
  ', ',
);

export function ModelsScreen({ navigation }: ScreenProps<'Models'>): ReactElement {
  const { modelAssets } = useSharedState();
  const hasSystemModel = useSystemModelAvailability();
  const isDownloading = useSnapshot(modelAssets, (assets) =>
    Object.values(assets).some(isTransferring),
  );

  return (
    <Screen header={<ScreenHeader title="Models" onBack={navigation.goBack} />}>
      {modelAssets.hasEnoughMemory() ? (
        <AppText color="textSecondary">
          {isDownloading
            ? 'Keep the app open while this downloads. It pauses when you leave.'
            : 'These optional models describe your photos on this device. No photo is uploaded.'}
        </AppText>
      ) : (
        <Banner
          tone="warning"
          title="This device can’t run these models"
          message="They need at least 5 GB of memory. You can still compare photos, add notes and save questions for your dentist."
        />
      )}

      <ModelCard
        kind="vision"
        purpose="Lists what it sees in a photo, as the first step of every reading."
      />
      <ModelCard
        kind="text"
        purpose={
          hasSystemModel
            ? 'You can skip this one. It only steps in if your device’s built-in model declines to describe a photo.'
            : 'Writes the description. Without a built-in model on this device, readings need this one too.'
        }
      />

      <SectionHeader title="About downloads" />
      <Card>
        <ListRow icon={Globe} title="From ModelScope, a public hub" subtitle={HUB_NOTICE} />
        <ListRow icon={Smartphone} title="Keep the app open" subtitle={STAY_IN_APP_NOTICE} />
        <ListRow
          icon={ShieldCheck}
          title="Checked before use"
          subtitle={`Published by Qwen under the ${LICENSES} license. Each file is verified, and left out of your backups.`}
        />
      </Card>
    </Screen>
  );
}
