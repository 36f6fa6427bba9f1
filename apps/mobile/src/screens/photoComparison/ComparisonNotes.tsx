import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Film from 'lucide-react-native/icons/film';
import ImageOff from 'lucide-react-native/icons/image-off';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { useQuery } from '../../appWindow/useQuery';
import { useSetting } from '../../appWindow/useSetting';
import type { ComparedPair } from '../../domain/photoComparison/comparedPair';
import { describeCareBetween } from '../../domain/photoComparison/describeCareBetween';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import type { PairAlignmentState } from './usePairAlignment';

interface ComparisonNotesProps {
  pair: ComparedPair;
  alignment: PairAlignmentState;
  hasBothFiles: boolean;
  onAdjust: () => void;
  /** Without it the time-lapse is not offered. */
  onOpenTimeLapse?: () => void;
}

export function ComparisonNotes({
  pair,
  alignment,
  hasBothFiles,
  onAdjust,
  onOpenTimeLapse,
}: ComparisonNotesProps): ReactElement {
  const isProActive = useSetting('proActive');
  const careSummary = useQuery(describeCareBetween, pair.older.localDate, pair.newer.localDate);

  return (
    <Card>
      {pair.isScaleFixed && (
        <ListRow
          icon={Ruler}
          tone="warning"
          title="Size can’t be judged from photos"
          subtitle="A closer camera makes a spot look bigger"
        />
      )}
      {!hasBothFiles && (
        <ListRow
          icon={ImageOff}
          tone="warning"
          title="A photo isn’t on this device"
          subtitle="A backup can restore it"
        />
      )}
      {hasBothFiles && alignment.hasAnalysisFailed && (
        <ListRow
          icon={CircleAlert}
          tone="warning"
          title="These couldn’t be lined up"
          subtitle="Tap to try again"
          onPress={alignment.retryAnalysis}
        />
      )}
      {alignment.status === 'suggested' && (
        <ListRow
          icon={Scan}
          title="Line these up?"
          subtitle="Check our suggestion first"
          hasChevron
          onPress={onAdjust}
        />
      )}
      {alignment.analysis?.isLightingDifferent && (
        <ListRow
          icon={Sun}
          title="The lighting differs"
          subtitle="Colors may not match for that reason"
        />
      )}
      <ListRow icon={CalendarCheck} title="Between these photos" subtitle={careSummary} />
      {onOpenTimeLapse && (
        <ListRow
          icon={Film}
          title="Time-lapse"
          subtitle="Watch this view over time"
          value={isProActive ? undefined : 'Pro'}
          hasChevron
          onPress={onOpenTimeLapse}
        />
      )}
    </Card>
  );
}
