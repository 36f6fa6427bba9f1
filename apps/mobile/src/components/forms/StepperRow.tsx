import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { space } from '../../ui/tokens';

interface StepperRowProps {
  label: string;
  valueText: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: 1 | -1) => void;
}

/** A row for a card, with buttons that change a number one step at a time. */
export function StepperRow({
  label,
  valueText,
  canDecrease,
  canIncrease,
  onStep,
}: StepperRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      value={valueText}
      accessory={
        <View style={styles.buttons}>
          <IconButton
            icon={Minus}
            variant="tinted"
            label={`Decrease ${label.toLowerCase()}, now ${valueText}`}
            isDisabled={!canDecrease}
            onPress={() => onStep(-1)}
          />
          <IconButton
            icon={Plus}
            variant="tinted"
            label={`Increase ${label.toLowerCase()}, now ${valueText}`}
            isDisabled={!canIncrease}
            onPress={() => onStep(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm, paddingVertical: space.sm },
});
