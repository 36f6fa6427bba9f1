import Move from 'lucide-react-native/icons/move';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppWindow } from '../../appWindow/appWindow';
import { usePairCaption } from '../../components/photos/usePairCaption';
import type { AlignmentStatus } from '../../domain/photoAlignment/alignmentRepository';
import type { ComparedPair } from '../../domain/photoComparison/comparedPair';
import type { PairSide } from '../../domain/photos/photoPair';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { createStyles } from '../../ui/theme';
import { layout, space } from '../../ui/tokens';
import type { PairAlignmentState } from './usePairAlignment';

interface PairCaptionsProps {
  pair: ComparedPair;
  alignment: PairAlignmentState;
  /** The side that the filmstrip replaces. */
  selectedSide: PairSide;
  onSelectSide: (side: PairSide) => void;
  onAdjust: () => void;
}

/** Captions of equal width center the chip, where the window has room for that. */
const CAPTION_WIDTH = 100;
const MIN_CENTERED_WINDOW_WIDTH = 375;

const STATUS_LABELS: Record<AlignmentStatus, string> = {
  unanalyzed: 'Lining up…',
  automatic: 'Lined up',
  manual: 'Adjusted',
  suggested: 'As taken',
  asTaken: 'As taken',
};

export function PairCaptions({
  pair,
  alignment,
  selectedSide,
  onSelectSide,
  onAdjust,
}: PairCaptionsProps): ReactElement {
  const styles = useStyles();
  const getCaption = usePairCaption(pair.newer);
  const minCaptionWidth = useAppWindow().width >= MIN_CENTERED_WINDOW_WIDTH ? CAPTION_WIDTH : 0;
  const isAligned = alignment.status === 'automatic' || alignment.status === 'manual';
  const isStopped = alignment.status === 'unanalyzed' && alignment.hasAnalysisFailed;
  const statusLabel = STATUS_LABELS[isStopped ? 'asTaken' : alignment.status];

  function renderCaption(side: PairSide): ReactElement {
    const { date, detail } = getCaption(pair[side]);
    const isSelected = side === selectedSide;
    return (
      <AppPressable
        aria-label={`Change the ${side} photo: ${date}, ${detail}`}
        aria-selected={isSelected}
        onPress={() => onSelectSide(side)}
        style={[
          styles.caption,
          { minWidth: minCaptionWidth },
          side === 'newer' && styles.newerCaption,
        ]}
      >
        <View style={[styles.date, isSelected && styles.selectedDate]}>
          <AppText variant="bodyStrong">{date}</AppText>
        </View>
        <AppText
          variant="caption"
          color="textSecondary"
          align={side === 'newer' ? 'right' : undefined}
        >
          {detail}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={styles.row}>
      {renderCaption('older')}
      <Chip
        label={statusLabel}
        aria-label={`${statusLabel}. Adjust`}
        icon={isAligned ? Scan : Move}
        isSelected={isAligned}
        onPress={onAdjust}
      />
      {renderCaption('newer')}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  caption: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: layout.minTargetSize,
    alignItems: 'flex-start',
    gap: 2,
  },
  newerCaption: { alignItems: 'flex-end' },
  date: { maxWidth: '100%', borderBottomWidth: 2, borderBottomColor: colors.background },
  selectedDate: { borderBottomColor: colors.accent },
}));
