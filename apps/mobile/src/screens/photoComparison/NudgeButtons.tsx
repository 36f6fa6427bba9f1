import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SimilarityTransform } from '../../domain/photoAlignment/similarityTransform';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/tokens';

const SHIFT_STEP = 0.01;
const ROTATION_STEP = Math.PI / 180;
const SCALE_STEP = 1.02;

const NUDGE_ROWS = [
  [
    { label: 'Move left', icon: ArrowLeft, change: { x: -SHIFT_STEP } },
    { label: 'Move right', icon: ArrowRight, change: { x: SHIFT_STEP } },
    { label: 'Move up', icon: ArrowUp, change: { y: -SHIFT_STEP } },
    { label: 'Move down', icon: ArrowDown, change: { y: SHIFT_STEP } },
  ],
  [
    { label: 'Turn left', icon: RotateCcw, change: { rotation: -ROTATION_STEP } },
    { label: 'Turn right', icon: RotateCw, change: { rotation: ROTATION_STEP } },
    { label: 'Make smaller', icon: ZoomOut, change: { scale: 1 / SCALE_STEP } },
    { label: 'Make larger', icon: ZoomIn, change: { scale: SCALE_STEP } },
  ],
];

interface NudgeButtonsProps {
  onNudge: (change: Partial<SimilarityTransform>) => void;
}

/** Fine adjustment, and the alternative to each gesture. */
export function NudgeButtons({ onNudge }: NudgeButtonsProps): ReactElement {
  return (
    <View style={styles.rows}>
      {NUDGE_ROWS.map((nudges, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {nudges.map(({ label, icon, change }) => (
            <IconButton key={label} icon={icon} label={label} onPress={() => onNudge(change)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.xl },
});
