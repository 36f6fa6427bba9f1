import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import type { DatePickerProps } from '../../services/datePicker';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';

export type PickerRowAppearance = Pick<ListRowProps, 'subtitle' | 'icon' | 'isDisabled'>;

interface PickerRowProps extends PickerRowAppearance {
  label: string;
  valueText: string;
  picker: Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'>;
  accessory?: ReactNode;
  /** Shown under the open picker. */
  renderFooter?: (close: () => void) => ReactNode;
}

/** A card row that opens the platform's date or time picker. */
export function PickerRow({
  label,
  valueText,
  picker,
  renderFooter,
  ...rowProps
}: PickerRowProps): ReactElement {
  const { DatePicker } = useSharedState();
  const { colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => {
    setIsOpen(false);
  };
  return (
    <View>
      <ListRow
        {...rowProps}
        title={label}
        value={valueText}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <>
          <DatePicker
            {...picker}
            label={label}
            accentColor={colors.accent}
            isDark={isDark}
            onDismiss={close}
          />
          {renderFooter?.(close)}
        </>
      )}
    </View>
  );
}
