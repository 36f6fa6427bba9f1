import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import { ListRow } from '../../ui/ListRow';

export function VisitReportRow(): ReactElement {
  const { navigate } = useNavigation();
  const isProActive = useSetting('proActive');
  return (
    <ListRow
      icon={FileText}
      title="Visit report"
      subtitle="A PDF for your dentist"
      value={isProActive ? undefined : 'Pro'}
      onPress={() => navigate('VisitReport')}
    />
  );
}
