import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { useIsTextLarge } from './textSize';
import { createStyles } from './theme';
import { layout, radius, space } from './tokens';

const MIN_SEGMENT_WIDTH = 52;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null while nothing is selected. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const rowWidth = useSafeAreaFrame().width - 2 * layout.screenMargin;
  const segmentWidth = useIsTextLarge() ? 2 * MIN_SEGMENT_WIDTH : MIN_SEGMENT_WIDTH;
  // Segments that do not fit one row are split evenly over two. A long label can still wrap them.
  const rowCount = options.length * segmentWidth > rowWidth ? 2 : 1;
  const minWidth = `${96 / Math.ceil(options.length / rowCount)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            style={[styles.segment, { minWidth }, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant={isSelected ? 'label' : 'secondary'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: layout.minTargetSize,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
}));
