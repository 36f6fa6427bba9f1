import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { space } from '../../ui/tokens';

interface DownloadCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function DownloadCard({ icon, title, subtitle, children }: DownloadCardProps): ReactElement {
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} size={44} />
        <View style={styles.titles}>
          <AppText role="heading" variant="headline">
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1, gap: 1 },
});
