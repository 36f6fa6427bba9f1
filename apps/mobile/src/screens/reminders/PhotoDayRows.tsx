import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { StepperRow } from '../../components/forms/StepperRow';
import { listLocalDates } from '../../domain/dates/localDate';
import {
  MAX_REMINDER_DAY_OF_MONTH,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import { Card, Divider } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { frequency, weekday, dayOfMonth } = reminder;
  const weekdayNames = WEEKDAY_DATES.map((date) => dateFormatter.formatDate(date, 'weekday'));

  return (
    <>
      <View style={styles.frequency}>
        <SegmentedControl
          label="Repeat"
          options={[
            { value: 'weekly', label: 'Weekly' },
            { value: 'monthly', label: 'Monthly' },
          ]}
          value={frequency}
          onChange={(value) => onChange({ frequency: value })}
        />
      </View>
      <Divider />
      {frequency === 'weekly' && (
        <ListRow title="Day" value={weekdayNames[weekday]} onPress={() => setIsSheetOpen(true)} />
      )}
      {frequency === 'monthly' && (
        <StepperRow
          label="Day of month"
          valueText={String(dayOfMonth)}
          canDecrease={dayOfMonth > 1}
          canIncrease={dayOfMonth < MAX_REMINDER_DAY_OF_MONTH}
          onStep={(direction) => onChange({ dayOfMonth: dayOfMonth + direction })}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Photo day" onClose={() => setIsSheetOpen(false)}>
          <Card>
            {weekdayNames.map((name, index) => (
              <CheckRow
                key={name}
                role="radio"
                title={name}
                isChecked={index === weekday}
                onChange={() => {
                  onChange({ weekday: index });
                  setIsSheetOpen(false);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frequency: { padding: space.sm },
});
