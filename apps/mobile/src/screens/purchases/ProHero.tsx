import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartsIllustration } from '../../components/careCharts/ChartsIllustration';
import { ReportIllustration } from '../../components/visitReport/ReportIllustration';
import { AppText } from '../../ui/AppText';
import { space } from '../../ui/tokens';

export function ProHero({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.hero}>
      <View style={styles.pictures}>
        <View style={styles.charts}>
          <ChartsIllustration />
        </View>
        <View style={styles.report}>
          <ReportIllustration />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, marginBottom: space.xs },
  pictures: { height: 132, alignItems: 'center', justifyContent: 'center', marginBottom: space.xs },
  charts: {
    position: 'absolute',
    transform: [{ translateX: 48 }, { rotate: '6deg' }, { scale: 0.72 }],
  },
  report: {
    position: 'absolute',
    transform: [{ translateX: -44 }, { rotate: '-5deg' }, { scale: 0.72 }],
  },
});
