import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import type { LabeledAction } from './labeledAction';
import { space } from './tokens';

interface SectionHeaderProps {
  title: string;
  value?: string;
  action?: LabeledAction;
}

/** Its margins assume the 12-point gap that `Screen` puts between children. */
export function SectionHeader({ title, value, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong" color="textSecondary" style={styles.text}>
        {title}
      </AppText>
      {value ? (
        <AppText color="textSecondary" style={styles.text}>
          {value}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="text" isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.xs,
    marginBottom: -space.xs,
    paddingHorizontal: space.xs,
  },
  text: { flexShrink: 1, fontSize: 15, lineHeight: 21 },
  // The 44-point target overlaps the gaps instead of making the header taller.
  action: { marginVertical: -space.sm },
});
