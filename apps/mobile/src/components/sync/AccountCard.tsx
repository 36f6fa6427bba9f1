import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

const PROVIDER_LABELS = { apple: 'Apple', google: 'Google' } as const;

export function AccountCard(): ReactElement {
  const { SignInButton, signInProvider, sync } = useSharedState();
  const { status, identity } = useSnapshot(sync);
  const navigation = useNavigation();
  const { confirm, showMessage } = useDialogs();
  const { isDark } = useTheme();
  const providerLabel = PROVIDER_LABELS[signInProvider.name];
  const describeSignInFailure = (): string =>
    `Sign-in with ${providerLabel} didn’t finish, and nothing has changed. Check your connection, then try again.`;

  const signIn = useAction(sync.signIn, 'Couldn’t sign in', describeSignInFailure);
  const linkDevice = useAction(
    async () => {
      if ((await sync.signIn()) !== 'notLinked') return;
      await showMessage({
        title: 'Couldn’t link this device',
        message: 'Sync isn’t reachable right now. You’re still signed in, so try again later.',
      });
    },
    'Couldn’t link this device',
    describeSignInFailure,
  );
  const signOut = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'This device will stop sharing preferences with your other devices. Your journal stays here.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await sync.signOut();
  }, 'Couldn’t sign out');

  return (
    <Card>
      {identity === null ? (
        <View style={styles.prompt}>
          <AppText variant="secondary" color="textSecondary">
            {status === 'unavailable'
              ? 'Signing in shares nothing between devices while sync is unavailable.'
              : 'Sign in on each of your devices to share preferences and continue where you left off. Signing in turns sync on.'}
          </AppText>
          <SignInButton colorScheme={isDark ? 'dark' : 'light'} onPress={() => signIn.run()} />
        </View>
      ) : (
        <ListRow
          icon={UserRound}
          title={identity.name ?? `Signed in with ${providerLabel}`}
          subtitle={identity.email ?? undefined}
        />
      )}
      {identity !== null && status === 'notLinked' && (
        <View style={styles.prompt}>
          <AppText variant="secondary" color="textSecondary">
            You’re signed in, but this device isn’t sharing with your others yet. Linking asks you
            to confirm with {providerLabel} once more.
          </AppText>
          <Button
            label="Link this device"
            isLoading={linkDevice.isRunning}
            onPress={linkDevice.run}
          />
        </View>
      )}
      <ListRow
        icon={Archive}
        title="Backup"
        subtitle="Signing in does not back up or move your photos. A backup does."
        onPress={() => navigation.navigate('Backup')}
      />
      {identity !== null && (
        <ListRow icon={LogOut} title="Sign out" hasChevron={false} onPress={() => signOut.run()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ prompt: { padding: space.lg, gap: space.md } });
