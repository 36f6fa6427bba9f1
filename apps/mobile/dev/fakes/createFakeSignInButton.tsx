import type { ComponentType, ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { DeviceInfo } from '../../src/services/deviceInfo';
import type { SignInButtonProps } from '../../src/services/signInProvider';

export function createFakeSignInButton(
  platform: DeviceInfo['platform'],
): ComponentType<SignInButtonProps> {
  return function FakeSignInButton({ colorScheme, onPress }): ReactElement {
    const [backgroundColor, color] = colorScheme === 'dark' ? ['#FFF', '#000'] : ['#000', '#FFF'];
    return (
      <Pressable role="button" style={[styles.button, { backgroundColor }]} onPress={onPress}>
        <Text style={[styles.label, { color }]}>
          {platform === 'ios' ? 'Sign in with Apple' : 'Sign in with Google'}
        </Text>
      </Pressable>
    );
  };
}

const styles = StyleSheet.create({
  button: { minHeight: 50, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 18, fontWeight: '600', textAlign: 'center' },
});
