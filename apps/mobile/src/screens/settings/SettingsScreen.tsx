import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSetting } from '../../appWindow/useSetting';
import { AskSettingsSection } from '../../components/ask/AskSettingsSection';
import { CareSettingsCard } from '../../components/careSessions/CareSettingsCard';
import { SyncSettingsSection } from '../../components/sync/SyncSettingsSection';
import type { ScreenProps } from '../../routeTypes';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { AppLockRow } from './AppLockRow';

const COLOR_SCHEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { settings } = useSharedState();
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={COLOR_SCHEME_OPTIONS}
        value={useSetting('colorScheme')}
        onChange={(colorScheme) => settings.update({ colorScheme })}
      />
      <SectionHeader title="Daily care" />
      <CareSettingsCard />
      <AskSettingsSection />
      <SyncSettingsSection />
      <SectionHeader title="Your journal" />
      <Card>
        <AppLockRow />
        <ListRow
          icon={Trash}
          tone="danger"
          title="Delete All"
          onPress={() => navigation.navigate('DeleteAll')}
        />
      </Card>
    </Screen>
  );
}
