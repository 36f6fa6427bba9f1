import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { space, type ColorName } from '../../ui/tokens';

interface BulletItemProps {
  /** The item's number in an ordered list. */
  ordinal?: number;
  markerColor?: ColorName;
  children: ReactNode;
}

export function BulletItem({
  ordinal,
  markerColor = 'accent',
  children,
}: BulletItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <AppText
        aria-hidden={ordinal === undefined}
        color={markerColor}
        isTabular
        style={styles.marker}
      >
        {ordinal === undefined ? '•' : `${ordinal}.`}
      </AppText>
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.sm },
  marker: { minWidth: space.sm },
  text: { flex: 1 },
});
