import type { SyncValues } from '@dental-photo-journal/sync-protocol';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useToast } from '../../appWindow/toasts';
import { useAction } from '../../appWindow/useAction';
import { useSnapshot } from '../../appWindow/useSnapshot';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenIntro } from '../../ui/ScreenIntro';
import { SentValueCard } from './SentValueCard';

// Typed by the protocol, so that a field cannot be added to sync without being listed here.
const PREFERENCE_LABELS: Record<keyof SyncValues['prefs'], string> = {
  colorScheme: 'Appearance',
  isCueSoundOn: 'Cue sound',
  dayStartHour: 'Hour my day ends',
  onDeviceAnswers: 'On-device answers',
};

const NOTE_LABELS: Record<keyof SyncValues['continue'], string> = {
  tab: 'Last tab',
  lastPhotoId: 'Latest photo’s random ID',
  updatedAt: 'Time of this note (UTC)',
};

export function SyncedValuesScreen({ navigation }: ScreenProps<'SyncedValues'>): ReactElement {
  const { sync } = useSharedState();
  const { status, sentValues } = useSnapshot(sync);
  const { showToast } = useToast();
  const hasSentValues = sentValues.prefs !== null || sentValues.continue !== null;
  const canRemoveValues = hasSentValues && status !== 'off';

  const removeValues = useAction(
    async () => {
      await sync.removeSyncedValues();
      showToast({ message: 'Removed from the server' });
    },
    'Couldn’t remove the values',
    () => 'Sync isn’t reachable right now. Check your connection, then try again.',
  );

  return (
    <Screen header={<ScreenHeader title="What sync sends" onBack={navigation.goBack} />}>
      <ScreenIntro
        title="Seven values, nothing more"
        message="This is exactly what this device last sent. Photos, notes, care logs, questions and what you read are never part of it."
      />
      {status === 'off' && (
        <Banner
          message={
            hasSentValues
              ? 'Sync is off, but these values may still be on the server. To remove them, turn sync on and come back here.'
              : 'Sync is off. No values are sent or read.'
          }
        />
      )}
      <SentValueCard title="Preferences" labels={PREFERENCE_LABELS} value={sentValues.prefs} />
      <SentValueCard title="Continue note" labels={NOTE_LABELS} value={sentValues.continue} />
      <AppText variant="secondary" color="textSecondary">
        Each request also carries a random code that stands for this device. It contains no name or
        e-mail.
      </AppText>
      {canRemoveValues && (
        <Button
          label="Remove from the server"
          variant="secondary"
          isLoading={removeValues.isRunning}
          onPress={removeValues.run}
        />
      )}
    </Screen>
  );
}
