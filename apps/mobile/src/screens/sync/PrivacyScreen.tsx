import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import type { ScreenProps } from '../../routeTypes';
import type { DeviceInfo } from '../../services/deviceInfo';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenIntro } from '../../ui/ScreenIntro';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';

interface PrivacySection {
  title: string;
  topics: { icon: IconComponent; title: string; text: string }[];
}

const PLATFORM_WORDING = {
  ios: {
    provider: 'Apple',
    store: 'the App Store',
    health:
      'If you turn it on, brushing times are written to Apple Health and sugar totals are read from it. The app sends neither anywhere else.',
    backup: 'Your iCloud or computer backup may include the journal and its photos.',
  },
  android: {
    provider: 'Google',
    store: 'Google Play',
    health:
      'If you turn it on, sugar totals are read from Health Connect to show in Record. The app does not store them or send them anywhere.',
    backup:
      'Android’s cloud backup may include the journal, but not its photos. Photos move only in a device-to-device transfer.',
  },
} as const;

// docs/privacy.md makes the same statements. Change both together.
function listPrivacySections(platform: DeviceInfo['platform']): PrivacySection[] {
  const { provider, store, health, backup } = PLATFORM_WORDING[platform];
  return [
    {
      title: 'Stays on this device',
      topics: [
        {
          icon: Camera,
          title: 'Photos and records',
          text: 'The app uploads no photo, note, care log, visit question or cost.',
        },
        {
          icon: Cpu,
          title: 'Readings and answers',
          text: 'The models run on this device, so your photos and questions stay here too.',
        },
        { icon: HeartPulse, title: 'Health sharing', text: health },
      ],
    },
    {
      title: 'Uses the internet',
      topics: [
        {
          icon: RefreshCw,
          title: 'Sync',
          text: 'Four preferences, your last tab, your latest photo’s random ID and the time you changed tabs. You can turn it off in Settings.',
        },
        {
          icon: UserRound,
          title: 'Sign-in',
          text: `Your name and e-mail are kept in this device’s keychain. The ID token from ${provider}, which can contain your e-mail and name, passes through our server, which checks it and does not keep it.`,
        },
        {
          icon: Server,
          title: 'What our server keeps',
          text: 'The synced values, the day they were last used, and scrambled codes for your device and sign-in. No name, e-mail or IP address. Delete All asks the server to erase this device’s account, even with sync off. A year without use erases it too.',
        },
        {
          icon: Download,
          title: 'Model downloads',
          text: 'When you ask for a model it comes from ModelScope, a public model hub, which sees your IP address and the file you requested.',
        },
        {
          icon: Star,
          title: 'Purchases',
          text: `Pro is bought and checked through ${store}. We never see your payment details.`,
        },
        {
          icon: ExternalLink,
          title: 'Links',
          text: 'Sources and health library pages open in your browser, only when you tap them.',
        },
      ],
    },
    {
      title: 'Copies you control',
      topics: [
        { icon: Archive, title: 'Your device’s own backup', text: backup },
        {
          icon: Share,
          title: 'What you save or share',
          text: 'Photos, reports and backup files go only where you send them. Delete All can’t remove those copies.',
        },
      ],
    },
  ];
}

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { deviceInfo } = useSharedState();
  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}>
      <ScreenIntro
        icon={ShieldCheck}
        title="Your journal stays with you"
        message="No ads, no analytics and no crash reports. Here is everything that leaves this device, and what never does."
      />
      {listPrivacySections(deviceInfo.platform).map((section) => (
        <Fragment key={section.title}>
          <SectionHeader title={section.title} />
          <Card>
            {section.topics.map(({ icon, title, text }) => (
              <View key={title} accessible style={styles.topic}>
                <View style={styles.topicHeader}>
                  <IconTile icon={icon} />
                  <AppText variant="bodyStrong" style={styles.topicTitle}>
                    {title}
                  </AppText>
                </View>
                <AppText variant="secondary" color="textSecondary">
                  {text}
                </AppText>
              </View>
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { padding: space.lg, gap: space.sm },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  topicTitle: { flex: 1 },
});
