import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { space } from './tokens';
import type { Tone } from './tones';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  tone?: Tone;
  illustration?: ReactNode;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** Fills the remaining height of a screen that has nothing to show, or an error. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {icon ? <IconTile icon={icon} tone={tone} size={72} /> : illustration}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 322,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xxl,
  },
  picture: { alignItems: 'center', marginBottom: space.xl },
  actions: { gap: space.xs, marginTop: space.xl },
});
