import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { URGENT_HELP_TITLE } from '../../content/urgentHelp';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

export function UrgentHelpRow(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={Siren} tone="danger" />}
      title={URGENT_HELP_TITLE}
      onPress={() => navigate('UrgentHelp')}
    />
  );
}
