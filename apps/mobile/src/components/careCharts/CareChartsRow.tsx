import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import { ListRow } from '../../ui/ListRow';

export function CareChartsRow(): ReactElement {
  const { navigate } = useNavigation();
  const isProActive = useSetting('proActive');
  return (
    <ListRow
      icon={CalendarDays}
      title="Year of care"
      value={isProActive ? undefined : 'Pro'}
      onPress={() => navigate('CareCharts')}
    />
  );
}
