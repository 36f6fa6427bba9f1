import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';

import { useQuery } from '../../appWindow/useQuery';
import { listViewsInUse } from '../../domain/photos/photoRepository';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** With Pro, each row opens its feature. */
export function ProBenefits({ isProActive }: { isProActive: boolean }): ReactElement {
  const { navigate } = useNavigation();
  const [photoView = 'front'] = useQuery(listViewsInUse);
  const benefits = [
    {
      icon: FileText,
      title: 'Visit report',
      subtitle: 'A PDF to hand to your dentist',
      openFeature: () => navigate('VisitReport'),
    },
    {
      icon: Film,
      title: 'Time-lapse',
      subtitle: 'Watch slow changes play out',
      openFeature: () => navigate('TimeLapse', { photoView }),
    },
    {
      icon: ChartColumn,
      title: 'Year of care',
      subtitle: 'Your daily habits at a glance',
      openFeature: () => navigate('CareCharts'),
    },
  ];

  return (
    <Card>
      {benefits.map(({ openFeature, ...row }) => (
        <ListRow key={row.title} {...row} onPress={isProActive ? openFeature : undefined} />
      ))}
    </Card>
  );
}
