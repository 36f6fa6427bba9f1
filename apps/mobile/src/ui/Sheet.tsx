import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { createStyles } from './theme';
import { layout, motion, space } from './tokens';
import { useIsScreenFocused } from './useIsScreenFocused';

const SHEET_RADIUS = 28;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** Open while it is mounted and its screen is focused: at the bottom, or centered in a wide window. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useSafeAreaFrame().width >= layout.minWideWidth;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isScreenFocused = useIsScreenFocused();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const lastBlockStyle = { paddingBottom: space.md + (isCentered ? space.sm : bottomInset) };
  if (!isScreenFocused) {
    return null;
  }
  return (
    <Overlay label={title} position={isCentered ? 'center' : 'flex-end'} onDismiss={onClose}>
      <Animated.View
        entering={FadeInDown.duration(motion.standard)}
        style={[
          styles.sheet,
          { marginTop: insets.top + space.md },
          isCentered && [styles.centeredSheet, { marginBottom: bottomInset + space.md }],
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && lastBlockStyle]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.content, styles.footer, lastBlockStyle]}>{footer}</View>
        ) : null}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    // In the dark themes the scrim alone does not separate a sheet from its screen.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  centeredSheet: { borderRadius: SHEET_RADIUS, borderBottomWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: layout.screenMargin,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: layout.screenMargin,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.divider },
}));
