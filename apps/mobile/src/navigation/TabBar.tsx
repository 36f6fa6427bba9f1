import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { Icon, type IconComponent } from '../ui/Icon';
import { createStyles } from '../ui/theme';
import { radius, space } from '../ui/tokens';
import { CameraButton } from './CameraButton';

const tabIcons: Record<string, IconComponent> = {
  You: FaceSlightlySmiling,
  Do: Timer,
  Record: BookOpen,
  Ask: MessageCircle,
  More: Ellipsis,
};

/** The tabs and the camera button: a bottom bar, or a side rail when `tabBarPosition` is `left`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const isRail = Object.values(descriptors).some(
    ({ options }) => options.tabBarPosition === 'left',
  );

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={
        isRail
          ? [
              styles.rail,
              { paddingTop: insets.top + space.xxl, paddingLeft: insets.left + space.sm },
            ]
          : [styles.bar, { paddingBottom: Math.max(insets.bottom - space.xs, space.xs) }]
      }
    >
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const icon = tabIcons[route.name];
          const selectTab = (): void => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          };
          return (
            <AppPressable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={selectTab}
              style={[
                styles.tab,
                isRail
                  ? styles.railTab
                  : [styles.barTab, { minWidth: `${90 / state.routes.length}%` }],
                isRail && isSelected && styles.selectedRailTab,
              ]}
            >
              {icon && (
                <Icon icon={icon} size={25} color={color} strokeWidth={isSelected ? 2.3 : 1.9} />
              )}
              <AppText
                variant={isSelected ? 'label' : 'caption'}
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {route.name}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
      <CameraButton />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.xs,
    paddingEnd: space.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  barTabs: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
  rail: {
    alignItems: 'center',
    gap: space.xl,
    paddingRight: space.sm,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  railTabs: { gap: space.sm },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { minHeight: 53, paddingTop: space.xs },
  railTab: { minWidth: 72, minHeight: 64, borderRadius: radius.button },
  selectedRailTab: { backgroundColor: colors.accentContainer },
  label: { fontSize: 11.5, lineHeight: 15 },
}));
