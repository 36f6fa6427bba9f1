import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { space } from './tokens';

interface ScreenIntroProps {
  title: string;
  message: string;
  icon?: IconComponent;
}

/** The centered title and explanation that open a screen's content. */
export function ScreenIntro({ title, message, icon }: ScreenIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} size={56} />
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: space.xs,
    marginVertical: space.sm,
  },
  icon: { alignItems: 'center', marginBottom: space.sm },
});
