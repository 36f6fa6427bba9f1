import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import type { TimelineKind } from '../../domain/timeline/timelineSources';
import type { IconComponent } from '../../ui/Icon';

interface KindPresentation {
  /** Names the filter chip and the calendar's marker. */
  label: string;
  icon: IconComponent;
  emptyTitle: string;
  emptyMessage: string;
}

export const kindPresentations: Record<TimelineKind, KindPresentation> = {
  photos: {
    label: 'Photos',
    icon: Camera,
    emptyTitle: 'No photos here',
    emptyMessage: 'Photos that you add on the You tab appear here by day.',
  },
  care: {
    label: 'Care',
    icon: Check,
    emptyTitle: 'No care sessions here',
    emptyMessage: 'Sessions that you finish on the Do tab appear here by day.',
  },
  lesions: {
    label: 'Spots',
    icon: LocateFixed,
    emptyTitle: 'No spots here',
    emptyMessage: 'Spots that you watch on the You tab appear here with their check-ins.',
  },
};
