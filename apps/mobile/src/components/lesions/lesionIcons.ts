import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Equal from 'lucide-react-native/icons/equal';
import Flame from 'lucide-react-native/icons/flame';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Zap from 'lucide-react-native/icons/zap';

import type { HistoryEntry } from '../../domain/lesions/lesionHistory';
import type { IconComponent } from '../../ui/Icon';

export const HISTORY_ICONS: Record<HistoryEntry['type'], IconComponent> = {
  noticed: LocateFixed,
  same: Equal,
  better: ArrowDownRight,
  bigger: Maximize2,
  redder: Flame,
  morePainful: Zap,
  bleeding: Droplet,
  healed: Check,
  examined: Stethoscope,
  reopened: RotateCcw,
  photo: Camera,
};
