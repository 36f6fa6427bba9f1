import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../ui/AppPressable';
import { CheckMark } from '../../ui/CheckMark';
import { space } from '../../ui/tokens';

interface CheckableRowProps extends Omit<
  ComponentProps<typeof AppPressable>,
  'children' | 'style'
> {
  checkLabel: string;
  checkRole: 'checkbox' | 'switch';
  isChecked: boolean;
  onCheckedChange: (isChecked: boolean) => void;
  accessory?: ReactNode;
  children: ReactNode;
}

/** A row with two targets: the check mark toggles, and the rest opens the record. */
export function CheckableRow({
  checkLabel,
  checkRole,
  isChecked,
  onCheckedChange,
  accessory,
  children,
  ...pressProps
}: CheckableRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppPressable
        role={checkRole}
        aria-label={checkLabel}
        aria-checked={isChecked}
        onPress={() => onCheckedChange(!isChecked)}
        style={styles.check}
      >
        <CheckMark isChecked={isChecked} />
      </AppPressable>
      <AppPressable {...pressProps} style={[styles.body, !accessory && styles.lastBody]}>
        {children}
      </AppPressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 56 },
  check: { justifyContent: 'center', paddingStart: space.lg, paddingEnd: space.md },
  body: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: space.md },
  lastBody: { paddingEnd: space.lg },
});
