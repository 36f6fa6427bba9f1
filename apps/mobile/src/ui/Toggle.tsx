import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { SwitchIndicator } from './SwitchIndicator';
import { layout, space } from './tokens';

interface ToggleProps {
  /** The accessible name. */
  label: string;
  /** Visible text before the switch. */
  caption?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A switch for the `accessory` of a row that has an action of its own. */
export function Toggle({ label, caption, isOn, onChange, isDisabled }: ToggleProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => {
        onChange(!isOn);
      }}
      style={styles.toggle}
    >
      {caption ? (
        <AppText variant="caption" maxFontSizeMultiplier={1.4} color="textSecondary">
          {caption}
        </AppText>
      ) : null}
      <SwitchIndicator isOn={isOn} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: layout.minTargetSize,
    maxWidth: 112,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
});
