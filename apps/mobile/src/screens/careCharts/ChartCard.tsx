import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartText } from '../../domain/careCharts/describeCareYear';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';

interface ChartCardProps {
  title: string;
  text: ChartText;
  renderChart: (width: number) => ReactNode;
}

/** A chart with its headline figure, and a button that swaps it for the same figures as a list. */
export function ChartCard({ title, text, renderChart }: ChartCardProps): ReactElement {
  const [isListShown, setIsListShown] = useState(false);
  const [{ width }, onLayout] = useLayoutSize();

  return (
    <Card isPadded>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="label" color="textSecondary">
            {title}
          </AppText>
          <AppText variant="heading">{text.summary}</AppText>
        </View>
        <IconButton
          variant="tinted"
          icon={isListShown ? ChartColumn : List}
          label={`Show ${title.toLowerCase()} as a ${isListShown ? 'chart' : 'list'}`}
          onPress={() => setIsListShown(!isListShown)}
        />
      </View>
      {isListShown ? (
        text.rows.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="secondary" color="textSecondary" isTabular>
              {value}
            </AppText>
          </View>
        ))
      ) : (
        <View accessible role="img" aria-label={`${title}: ${text.summary}`} onLayout={onLayout}>
          {width > 0 && renderChart(width)}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  titles: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: 2,
  },
});
