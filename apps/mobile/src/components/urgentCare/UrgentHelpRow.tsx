import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { URGENT_HELP_TITLE } from '../../content/urgentHelp';
import { IconTile } from '../../ui/IconTile';
import { RouteRow } from '../splitView/RouteRow';

export function UrgentHelpRow(): ReactElement {
  return (
    <RouteRow
      leading={<IconTile icon={Siren} tone="danger" />}
      title={URGENT_HELP_TITLE}
      target={{ name: 'UrgentHelp' }}
    />
  );
}
