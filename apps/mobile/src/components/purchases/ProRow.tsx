import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import { RouteRow } from '../splitView/RouteRow';

export function ProRow(): ReactElement {
  const value = useSetting('proActive') ? 'Active' : undefined;
  return <RouteRow icon={Star} title="Pro" value={value} target={{ name: 'Pro' }} />;
}
