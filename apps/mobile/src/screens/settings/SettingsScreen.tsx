import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useSetting } from '../../appWindow/useSetting';
import type { ScreenProps } from '../../routeTypes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';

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
    </Screen>
  );
}
