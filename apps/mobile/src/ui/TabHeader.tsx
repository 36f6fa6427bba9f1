import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { space } from './tokens';

interface TabHeaderProps {
  title: string;
  eyebrow?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, eyebrow, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow ? (
          <AppText variant="secondary" color="textSecondary">
            {eyebrow}
          </AppText>
        ) : null}
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    // Keeps the title at the same height in tabs with and without an eyebrow.
    minHeight: 65,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginBottom: -space.xs,
  },
  titles: { flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: space.xs },
});
