import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { space } from '../../ui/tokens';

export function StatsCard({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  return (
    <Card isPadded style={styles.card}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <AppText variant="heading" align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.sm },
  stat: { flexGrow: 1, maxWidth: '100%' },
});
