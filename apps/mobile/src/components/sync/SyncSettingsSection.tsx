import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useSnapshot } from '../../appWindow/useSnapshot';
import type { SyncStatus } from '../../domain/sync/syncStatus';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { AccountCard } from './AccountCard';

const STATUS_LABELS: Record<SyncStatus, string> = {
  unavailable: 'This version of the app has no sync server. Everything else works as usual.',
  off: 'Off',
  upToDate: 'Up to date',
  syncing: 'Syncing…',
  offline: 'Waiting for a connection',
  failed: 'Paused',
  notLinked: 'Not linked',
};

export function SyncSettingsSection(): ReactElement {
  const { settings, sync } = useSharedState();
  const { status, identity } = useSnapshot(sync);
  const navigation = useNavigation();
  const setSyncOn = useAction(
    (syncOn: boolean) => settings.update({ syncOn }),
    'Couldn’t change sync',
  );

  return (
    <>
      <SectionHeader title="Sync and privacy" />
      <Card>
        {status === 'unavailable' ? (
          <ListRow icon={CloudOff} title="Sync is unavailable" subtitle={STATUS_LABELS[status]} />
        ) : (
          <SwitchRow
            icon={RefreshCw}
            title="Sync"
            subtitle={STATUS_LABELS[status]}
            isOn={status !== 'off'}
            onChange={setSyncOn.run}
          />
        )}
        {status !== 'unavailable' && (
          <ListRow
            icon={ListChecks}
            title="What sync sends"
            subtitle="See the exact values"
            onPress={() => navigation.navigate('SyncedValues')}
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="What leaves this device"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      {status === 'failed' && (
        <Banner
          tone="warning"
          title="Couldn’t sync just now"
          message="Your preferences are safe on this device. Sync will try again the next time you open the app."
          action={{ label: 'Try again', onPress: () => void sync.syncNow() }}
        />
      )}
      {status === 'notLinked' && identity === null && (
        <Banner message="The synced copy was deleted, or expired after a year without use. Nothing is sent until you next change a preference." />
      )}
      <SectionHeader title="Account" value={identity ? undefined : 'Optional'} />
      <AccountCard />
    </>
  );
}
