import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import { ListRow } from '../../ui/ListRow';

export function ProRow(): ReactElement {
  const { navigate } = useNavigation();
  const isProActive = useSetting('proActive');
  return (
    <ListRow
      icon={Star}
      title="Pro"
      value={isProActive ? 'Active' : undefined}
      onPress={() => navigate('Pro')}
    />
  );
}
