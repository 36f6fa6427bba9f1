import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import { formatDateTime } from '../../domain/dates/formatDateTime';
import { listPastReadings } from '../../domain/photoReadings/readingRepository';
import { summarizeReading } from '../../domain/photoReadings/readingText';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { createStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { DiagnosisNotice } from './DiagnosisNotice';

export function PastReadings({ photoId }: { photoId: string }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { dateFormatter } = useSharedState();
  const currentDate = useCurrentDate();
  const readings = useQuery(listPastReadings, photoId);
  if (readings.length === 0) return null;

  return (
    <>
      <SectionHeader title="Past readings" />
      <Card>
        {readings.map((reading) => (
          <ListRow
            key={reading.id}
            title={summarizeReading(reading)}
            subtitle={formatDateTime(dateFormatter, reading.createdAt, currentDate)}
            onPress={() => navigation.navigate('Reading', { photoId, readingId: reading.id })}
          />
        ))}
        <View style={styles.notice}>
          <DiagnosisNotice />
        </View>
      </Card>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.warningContainer,
  },
}));
