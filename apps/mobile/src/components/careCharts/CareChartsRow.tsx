import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import { ListRow } from '../../ui/ListRow';

export function CareChartsRow(): ReactElement {
  const { navigate } = useNavigation();
  const isProActive = useSetting('proActive');
  return (
    <ListRow
      icon={ChartColumn}
      title="Year of care"
      value={isProActive ? undefined : 'Pro'}
      onPress={() => navigate('CareCharts')}
    />
  );
}
