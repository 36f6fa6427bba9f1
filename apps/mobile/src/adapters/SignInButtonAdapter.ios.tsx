import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SignInButtonProps } from '../services/signInProvider';

export function SignInButtonAdapter({ colorScheme, onPress }: SignInButtonProps): ReactElement {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={16}
      style={styles.button}
      onPress={onPress}
    />
  );
}

// The native button has no intrinsic size.
const styles = StyleSheet.create({ button: { width: '100%', height: 50 } });
