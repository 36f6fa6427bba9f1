import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { getDayNumber } from '../../domain/lesions/getLesionAdvice';
import { getClosure, type LesionWithEvents } from '../../domain/lesions/lesion';
import { formatLesionStatus, formatLesionTitle } from '../../domain/lesions/lesionText';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useIsTextLarge } from '../../ui/textSize';
import { space } from '../../ui/tokens';
import { MouthIllustration } from './MouthIllustration';

interface LesionSummaryProps {
  lesion: LesionWithEvents;
  onEdit: () => void;
}

export function LesionSummary({ lesion, onEdit }: LesionSummaryProps): ReactElement {
  const { dateFormatter } = useSharedState();
  const isTextLarge = useIsTextLarge();
  const currentDate = useCurrentDate();
  const noticedDate = dateFormatter.formatShortDate(lesion.firstNoticedDate, currentDate);
  const status = getClosure(lesion)
    ? formatLesionStatus(dateFormatter, lesion, currentDate)
    : `Day ${getDayNumber(lesion, currentDate)} · since ${noticedDate}`;
  return (
    <Card isPadded style={[styles.card, isTextLarge && styles.stackedCard]}>
      <View aria-hidden>
        <MouthIllustration selectedLocation={lesion.location} width={96} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {formatLesionTitle(lesion)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {status}
        </AppText>
        <Button
          label="Edit"
          aria-label="Edit spot"
          icon={Pencil}
          variant="text"
          isCompact
          style={styles.editButton}
          onPress={onEdit}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  stackedCard: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  editButton: { alignSelf: 'flex-start', marginBottom: -space.md },
});
