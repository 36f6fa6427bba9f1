import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Moon from 'lucide-react-native/icons/moon';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { convertTimeOfDayToDate } from '../../domain/dates/timeOfDay';
import { REMINDER_IDS } from '../../domain/reminders/reminderSettings';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';

const DAY_START_HOURS = [0, 1, 2, 3, 4];

export function CareSettingsCard(): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter, reminders, settings } = useSharedState();
  const isCueSoundOn = useSetting('isCueSoundOn');
  const dayStartHour = useSetting('dayStartHour');
  const reminderCount = useSnapshot(
    reminders,
    (snapshot) => REMINDER_IDS.filter((id) => snapshot[id].isOn).length,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const formatHour = (hour: number): string =>
    hour === 0 ? 'Midnight' : dateFormatter.formatTime(convertTimeOfDayToDate({ hour, minute: 0 }));

  return (
    <>
      <Card>
        <ListRow
          icon={Bell}
          title="Reminders"
          value={reminderCount === 0 ? 'Off' : `${reminderCount} on`}
          onPress={() => navigation.navigate('Reminders')}
        />
        <SwitchRow
          icon={Volume2}
          title="Cue sound"
          subtitle="A chime every 30 seconds"
          isOn={isCueSoundOn}
          onChange={(isOn) => settings.update({ isCueSoundOn: isOn })}
        />
        <ListRow
          icon={Moon}
          title="My day ends at"
          value={formatHour(dayStartHour)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && (
        <Sheet title="My day ends at" onClose={() => setIsSheetOpen(false)}>
          <AppText color="textSecondary">
            Brush after midnight? A session before this time counts for the day before. Sessions you
            already saved stay where they are.
          </AppText>
          <Card>
            {DAY_START_HOURS.map((hour) => (
              <CheckRow
                key={hour}
                role="radio"
                title={formatHour(hour)}
                isChecked={hour === dayStartHour}
                onChange={() => {
                  settings.update({ dayStartHour: hour });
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
