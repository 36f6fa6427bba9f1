import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Portal } from './Portal';
import { ThemeProvider, useTheme } from './theme';
import { motion } from './tokens';
import { useAndroidBackPress } from './useAndroidBackPress';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  position: 'center' | 'flex-end';
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal layer under sheets and dialogs. */
export function Overlay({ label, position, onDismiss, children }: OverlayProps): ReactElement {
  const { themeName, colors } = useTheme();
  useAndroidBackPress(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Portal>
      <ThemeProvider themeName={themeName}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          entering={FadeIn.duration(motion.fast)}
          style={[styles.fill, { backgroundColor: colors.scrim }]}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={[styles.fill, { justifyContent: position }]}>
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onDismiss}
                style={StyleSheet.absoluteFill}
              />
              {children}
            </View>
          </KeyboardAvoidingView>
        </Animated.View>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
