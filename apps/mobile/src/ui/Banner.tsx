import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './announcements';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import type { LabeledAction } from './labeledAction';
import { useIsTextLarge } from './textSize';
import { useTheme } from './theme';
import { layout, radius, space } from './tokens';
import { tones } from './tones';

const bannerTones = {
  info: { ...tones.accent, defaultIcon: Info },
  warning: { ...tones.warning, defaultIcon: TriangleAlert },
  danger: { ...tones.danger, defaultIcon: CircleAlert },
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof bannerTones;
  icon?: IconComponent;
  action?: LabeledAction;
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { foreground, background, defaultIcon } = bannerTones[tone];
  useAnnouncement(tone === 'info' ? null : [title, message].filter(Boolean).join('. '));
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isTextLarge && <Icon icon={icon ?? defaultIcon} color={foreground} />}
      <View style={styles.body}>
        <View accessible role={tone === 'info' ? undefined : 'alert'} style={styles.texts}>
          {title ? (
            <AppText variant="bodyStrong" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary">{message}</AppText>
        </View>
        {action && (
          <AppPressable
            onPress={() => {
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="bodyStrong" color={foreground}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon={X} label="Dismiss" variant="plain" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.md, padding: space.lg, borderRadius: radius.card },
  body: { flex: 1 },
  texts: { gap: 2 },
  action: {
    minHeight: layout.minTargetSize,
    minWidth: layout.minTargetSize,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: space.sm,
    marginBottom: -space.md,
  },
  dismiss: { margin: -space.md },
});
