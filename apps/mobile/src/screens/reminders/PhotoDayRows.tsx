import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { StepperRow } from '../../components/forms/StepperRow';
import { listLocalDates } from '../../domain/dates/localDate';
import {
  MAX_REMINDER_DAY_OF_MONTH,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { space } from '../../ui/tokens';

type PhotoDayReminder = ReminderSettings['photoDay'];

/** Any Sunday to Saturday, to name the weekdays in the device's language. */
const WEEKDAY_DATES = listLocalDates('2023-01-01', '2023-01-07');

interface PhotoDayRowsProps {
  reminder: PhotoDayReminder;
  onChange: (changes: Partial<PhotoDayReminder>) => void;
}

export function PhotoDayRows({ reminder, onChange }: PhotoDayRowsProps): ReactElement {
  const { dateFormatter } = useSharedState();
  const { frequency, weekday, dayOfMonth } = reminder;

  return (
    <>
      <View style={styles.options}>
        <SegmentedControl
          label="Repeat"
          options={[
            { value: 'weekly', label: 'Weekly' },
            { value: 'monthly', label: 'Monthly' },
          ]}
          value={frequency}
          onChange={(value) => onChange({ frequency: value })}
        />
        {frequency === 'weekly' && (
          <ChipRow isWrapping>
            {WEEKDAY_DATES.map((date, index) => (
              <Chip
                key={date}
                isOnCard
                label={dateFormatter.formatDate(date, 'weekday')}
                isSelected={index === weekday}
                onPress={() => onChange({ weekday: index })}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {frequency === 'monthly' && (
        <StepperRow
          label="Day of month"
          valueText={String(dayOfMonth)}
          canDecrease={dayOfMonth > 1}
          canIncrease={dayOfMonth < MAX_REMINDER_DAY_OF_MONTH}
          onStep={(direction) => onChange({ dayOfMonth: dayOfMonth + direction })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
