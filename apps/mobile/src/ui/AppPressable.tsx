import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { createStyles } from './theme';

interface AppPressableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** `scale` suits free-standing controls; `highlight` suits rows that fill a card. */
  feedback?: 'scale' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function AppPressable({
  feedback = 'scale',
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const styles = useStyles();
  // A busy control keeps its contrast, since its label reports the progress.
  const isDimmed = isDisabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback], isDimmed && styles.disabled]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  scale: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  highlight: { backgroundColor: colors.pressedOverlay },
  disabled: { opacity: 0.45 },
}));
