import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, space } from './tokens';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto several lines. By default the row scrolls out to the edges of the screen. */
  isWrapping?: boolean;
}

export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  if (isWrapping) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.screenMargin },
  scrollerContent: { alignItems: 'center', gap: space.sm, paddingHorizontal: layout.screenMargin },
});
