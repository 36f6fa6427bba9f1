import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { useIsTextLarge } from '../../ui/textSize';
import { createStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';

export function StatsCard({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <Card isPadded style={!isTextLarge && styles.row}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.stat, !isTextLarge && index > 0 && styles.dividedStat]}
        >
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

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  stat: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
  dividedStat: { borderStartWidth: 1, borderColor: colors.divider },
}));
