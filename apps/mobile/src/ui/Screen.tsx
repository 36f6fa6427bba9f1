import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StatusBar, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from './theme';
import { ToastClearanceContext } from './toastClearance';
import { layout, space, type ColorName } from './tokens';
import { useIsScreenFocused } from './useIsScreenFocused';

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  footerColor?: ColorName;
  /** When false the children fill the screen without margins or gaps, as a virtualized list needs. */
  isScrollable?: boolean;
  /** Lifts the limit on the content's width, for photos and two-pane layouts. */
  isFullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function Screen({
  children,
  header,
  footer,
  footerColor = 'background',
  isScrollable = true,
  isFullWidth = false,
  contentStyle,
  scrollRef,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const requestToastClearance = use(ToastClearanceContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const footerHeight = footer ? measuredFooterHeight : 0;
  // The tab bar and the footer each cover the bottom safe area themselves.
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  const columnStyle = !isFullWidth && styles.column;

  useEffect(
    () => (isFocused ? requestToastClearance?.(tabBarHeight + footerHeight) : undefined),
    [isFocused, requestToastClearance, tabBarHeight, footerHeight],
  );

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, space.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {header ? <View style={[columnStyle, styles.header]}>{header}</View> : null}
      {isScrollable && <View style={[styles.topEdge, isScrolled && styles.visibleEdge]} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          // Leaves room for the error text under the focused field.
          bottomOffset={footerHeight + space.xxxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          style={styles.fill}
          contentContainerStyle={styles.scrollContainer}
        >
          <View
            style={[
              columnStyle,
              styles.scrollContent,
              { paddingBottom: contentBottomInset + space.xxl },
              contentStyle,
            ]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.fill, columnStyle, { paddingBottom: contentBottomInset }, contentStyle]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
          <View
            onLayout={(event) => {
              setMeasuredFooterHeight(event.nativeEvent.layout.height);
            }}
            style={[
              styles.footerBar,
              { paddingBottom: bottomInset, backgroundColor: colors[footerColor] },
            ]}
          >
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
  header: { paddingHorizontal: layout.screenMargin },
  topEdge: { height: 1, marginTop: -1 },
  visibleEdge: { backgroundColor: colors.divider },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: space.md,
    paddingTop: 6,
    paddingHorizontal: layout.screenMargin,
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.divider },
  footer: { gap: space.sm, paddingHorizontal: layout.screenMargin, paddingVertical: space.md },
}));
