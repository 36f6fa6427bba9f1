import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { CameraFacing } from '../../../services/camera';
import { AppPressable } from '../../../ui/AppPressable';
import { IconButton } from '../../../ui/IconButton';
import { createStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';

interface ShutterBarProps {
  facing: CameraFacing;
  isCountingDown: boolean;
  isDisabled: boolean;
  onPressShutter: () => void;
  onSwitchFacing: () => void;
  leading: ReactNode;
}

export function ShutterBar({
  facing,
  isCountingDown,
  isDisabled,
  onPressShutter,
  onSwitchFacing,
  leading,
}: ShutterBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <AppPressable
        aria-label={isCountingDown ? 'Cancel timer' : 'Take photo'}
        isDisabled={isDisabled}
        onPress={onPressShutter}
        style={styles.shutter}
      >
        <View style={isCountingDown ? styles.stopMark : styles.disc} />
      </AppPressable>
      <View style={styles.side}>
        <IconButton
          icon={SwitchCamera}
          label={facing === 'front' ? 'Use back camera' : 'Use front camera'}
          isDisabled={isDisabled}
          onPress={onSwitchFacing}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  side: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  shutter: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  disc: { width: 66, height: 66, borderRadius: radius.pill, backgroundColor: colors.text },
  stopMark: { width: 30, height: 30, borderRadius: space.sm, backgroundColor: colors.text },
}));
