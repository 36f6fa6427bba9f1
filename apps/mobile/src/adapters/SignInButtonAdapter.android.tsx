import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GoogleSignInButton } from 'react-native-nitro-google-signin';

import type { SignInButtonProps } from '../services/signInProvider';

export function SignInButtonAdapter({ colorScheme, onPress }: SignInButtonProps): ReactElement {
  return (
    <GoogleSignInButton
      // By default the button runs a sign-in of its own, without the device's nonce.
      signInBehavior="none"
      size="wide"
      colorScheme={colorScheme}
      disabled={false}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', maxWidth: '100%' } });
