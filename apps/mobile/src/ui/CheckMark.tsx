import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createStyles } from './theme';
import { radius } from './tokens';

interface CheckMarkProps {
  isChecked: boolean;
  /** Draws a checked mark in the lighter tint, for a partial result. */
  isSubtle?: boolean;
}

export function CheckMark({ isChecked, isSubtle = false }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  if (!isChecked) {
    return <View style={[styles.circle, styles.unchecked]} />;
  }
  return (
    <View style={[styles.circle, isSubtle ? styles.subtle : styles.checked]}>
      <Icon icon={Check} size={16} strokeWidth={2.8} color={isSubtle ? 'accent' : 'onAccent'} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unchecked: { borderWidth: 1.5, borderColor: colors.outline },
  checked: { backgroundColor: colors.accent },
  subtle: { backgroundColor: colors.accentContainer },
}));
