import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useSetting } from '../../appWindow/useSetting';
import { SmileIllustration } from '../../components/photos/SmileIllustration';
import { acceptDisclaimer } from '../../domain/settings/acceptDisclaimer';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { space } from '../../ui/tokens';

/** The button is not pinned, so that nobody reaches it without passing the notice and the switch. */
export function FirstRunScreen(): ReactElement {
  const sharedState = useSharedState();
  const isSyncOn = useSetting('syncOn');
  const setSyncOn = useAction(
    (syncOn: boolean) => sharedState.settings.update({ syncOn }),
    'Couldn’t change sync',
  );
  const accept = useAction(() => acceptDisclaimer(sharedState), 'Couldn’t continue');

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.introduction}>
        <SmileIllustration height={160} />
        <AppText role="heading" variant="title" align="center">
          A journal for your mouth
        </AppText>
      </View>
      <Card>
        <ListRow
          icon={Camera}
          title="See what changes"
          subtitle="Compare photos taken weeks apart"
        />
        <ListRow
          icon={Timer}
          title="Keep up daily care"
          subtitle="A two-minute timer and a simple log"
        />
        <ListRow
          icon={Lock}
          title="It stays on this device"
          subtitle="We never upload photos, notes or logs. Your device’s backup may include them."
        />
      </Card>
      <Card>
        <SwitchRow
          icon={RefreshCw}
          title="Sync"
          subtitle="Sends only your preferences, last tab and last photo’s ID"
          isOn={isSyncOn}
          onChange={setSyncOn.run}
        />
      </Card>
      <Banner
        tone="warning"
        icon={ShieldAlert}
        title="Educational only"
        message="This app does not replace a dental visit. Only a dentist can diagnose."
      />
      <Button label="I understand" onPress={accept.run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 480, justifyContent: 'center' },
  introduction: { gap: space.lg },
});
