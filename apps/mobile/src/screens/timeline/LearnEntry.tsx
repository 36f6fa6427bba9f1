import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PACKS } from '../../content/packCatalog';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

export function LearnEntry(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <AppPressable
      onPress={() => {
        navigation.navigate('Learn');
      }}
      style={styles.entry}
    >
      <View style={styles.tile}>
        <Icon icon={GraduationCap} color="onAccent" />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="onAccent">
          Learn
        </AppText>
        <AppText variant="secondary" color="onAccent">
          {`${PACKS.length} short reads, with sources`}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} color="onAccent" />
    </AppPressable>
  );
}

const useStyles = createStyles((colors) => ({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  tile: { padding: space.sm, borderRadius: radius.tile, backgroundColor: colors.onAccentOverlay },
  texts: { flex: 1 },
}));
