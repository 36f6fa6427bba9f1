import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppWindow } from '../../appWindow/appWindow';
import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { getContinueTarget } from '../../domain/sync/continueNote';
import { useAnnouncement } from '../../ui/announcements';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { createStyles } from '../../ui/theme';
import { motion } from '../../ui/tokens';

const OFFER_TITLE = 'Continue where you left off';

/** A bar under a tab's content. It takes up its own space, so it never covers a control. */
export function ContinueOffer({ isAskVisible }: { isAskVisible: boolean }): ReactElement | null {
  const { database, sync } = useSharedState();
  const note = useSnapshot(sync, ({ continueOffer }) => continueOffer);
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // In a narrow window the tab bar is below this bar and takes the inset.
  const paddingBottom = useAppWindow().isWide ? insets.bottom : 0;
  useAnnouncement(note && OFFER_TITLE);
  if (note === null) return null;

  const { tab, photoId } = getContinueTarget(database, note, isAskVisible);

  function acceptOffer(): void {
    sync.dismissContinueOffer();
    navigation.navigate('Tabs', { screen: tab });
    if (photoId !== null) navigation.navigate('PhotoDetail', { photoId });
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.standard)}
      style={[styles.bar, { paddingBottom }]}
    >
      <ListRow
        icon={ArrowRight}
        title={OFFER_TITLE}
        subtitle={photoId === null ? `Open the ${tab} tab` : 'Open your photo'}
        onPress={acceptOffer}
        accessory={
          <IconButton
            icon={X}
            label="Not now"
            variant="plain"
            onPress={sync.dismissContinueOffer}
          />
        }
      />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
}));
