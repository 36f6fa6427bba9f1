import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsPaneRoot } from './paneRoot';
import { layout, space } from './tokens';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** `close` suits a task that is abandoned rather than left, such as the camera. */
  backKind?: 'back' | 'close';
  trailing?: ReactNode;
}

const backButtons = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

export function ScreenHeader({
  title,
  onBack,
  backKind = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const isPaneRoot = useIsPaneRoot();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && !isPaneRoot && <IconButton {...backButtons[backKind]} onPress={onBack} />}
      </View>
      <AppText
        role="heading"
        variant="headline"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  side: {
    minWidth: layout.minTargetSize,
    minHeight: layout.minTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  title: { flex: 1 },
});
