import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { LabeledAction } from './labeledAction';
import { createStyles } from './theme';
import { layout, motion, radius, space } from './tokens';

interface ToastProps {
  message: string;
  action?: LabeledAction;
}

export function Toast({ message, action }: ToastProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeInDown.duration(motion.standard)} style={styles.toast}>
      <AppText role="status" color="inverseText" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable onPress={action.onPress} style={styles.action}>
          <AppText variant="bodyStrong" color="inverseAccent">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    // Separates a dark toast from the photo viewer, which is dark in both themes.
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: layout.minTargetSize,
    minWidth: layout.minTargetSize,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
