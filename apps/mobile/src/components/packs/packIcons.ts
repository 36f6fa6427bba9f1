import Bandage from 'lucide-react-native/icons/bandage';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Candy from 'lucide-react-native/icons/candy';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Layers from 'lucide-react-native/icons/layers';
import Moon from 'lucide-react-native/icons/moon';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import Wind from 'lucide-react-native/icons/wind';

import type { PackId } from '../../content/pack';
import type { IconComponent } from '../../ui/Icon';

export const PACK_ICONS: Record<PackId, IconComponent> = {
  brushing: Toothbrush,
  betweenTeeth: UnfoldHorizontal,
  fluoride: ShieldCheck,
  sugar: Candy,
  plaque: Layers,
  toothDecay: CircleDot,
  grinding: Moon,
  staining: Coffee,
  braces: GitCommitHorizontal,
  gumDisease: Droplet,
  recedingGums: Snowflake,
  mouthUlcers: Bandage,
  dryMouth: GlassWater,
  badBreath: Wind,
  oralCancer: ScanSearch,
  emergencies: BriefcaseMedical,
};
