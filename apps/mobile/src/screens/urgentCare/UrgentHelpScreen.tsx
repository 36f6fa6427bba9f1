import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BulletItem } from '../../components/packs/BulletItem';
import { PackRow } from '../../components/packs/PackRow';
import { SourceList } from '../../components/packs/SourceList';
import {
  URGENCY_TIERS,
  URGENT_HELP_SOURCES,
  URGENT_HELP_TITLE,
  type UrgencyTier,
} from '../../content/urgentHelp';
import { getPack } from '../../domain/packs/packLookup';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { tones, type Tone } from '../../ui/tones';

const APPEARANCE_BY_TIER: Record<UrgencyTier['id'], { icon: IconComponent; tone: Tone }> = {
  emergency: { icon: Siren, tone: 'danger' },
  sameDay: { icon: ClockAlert, tone: 'warning' },
  prompt: { icon: CalendarClock, tone: 'accent' },
};

export function UrgentHelpScreen({ navigation }: ScreenProps<'UrgentHelp'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title={URGENT_HELP_TITLE} onBack={() => navigation.goBack()} />}>
      {URGENCY_TIERS.map((tier) => (
        <UrgencyTierCard key={tier.id} tier={tier} />
      ))}
      <AppText color="textSecondary" style={styles.note}>
        This list can’t cover everything. If you’re worried, call a dentist or doctor.
      </AppText>
      <SectionHeader title="While you wait" />
      <Card>
        <PackRow pack={getPack('emergencies')} />
      </Card>
      <SourceList sources={URGENT_HELP_SOURCES} />
    </Screen>
  );
}

function UrgencyTierCard({ tier }: { tier: UrgencyTier }): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCE_BY_TIER[tier.id];
  const { foreground, background } = tones[tone];
  return (
    <Card>
      <View style={[styles.section, { backgroundColor: colors[background] }]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" color={foreground} style={styles.title}>
            {tier.title}
          </AppText>
          <Icon icon={icon} size={24} color={foreground} />
        </View>
        <AppText>{tier.instruction}</AppText>
      </View>
      <View style={styles.section}>
        {tier.signs.map((sign) => (
          <BulletItem key={sign} markerColor={foreground}>
            {sign}
          </BulletItem>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, padding: space.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  title: { flexShrink: 1 },
  note: { paddingHorizontal: space.xs },
});
