import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppWindow } from '../../../appWindow/appWindow';
import { PhotoViewIllustration } from '../../../components/photos/PhotoViewIllustration';
import type { PhotoView } from '../../../domain/photos/photo';
import { useChangeAnnouncement } from '../../../ui/announcements';
import { AppText } from '../../../ui/AppText';
import { useIsTextLarge } from '../../../ui/textSize';
import { useTheme } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { VIEW_GUIDES } from './viewGuides';

interface ViewInstructionProps {
  photoView: PhotoView;
  isPreviewMirrored: boolean;
}

/** In a shorter window the instruction shrinks, to leave room for the viewfinder. */
const MIN_ROOMY_HEIGHT = 700;

export function ViewInstruction({
  photoView,
  isPreviewMirrored,
}: ViewInstructionProps): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const isCompact = useAppWindow().height < MIN_ROOMY_HEIGHT || isTextLarge;
  const { instruction, detail } = VIEW_GUIDES[photoView];
  useChangeAnnouncement(`${instruction}. ${detail}`);
  return (
    <View accessible style={styles.row}>
      {!isTextLarge && (
        <PhotoViewIllustration
          photoView={photoView}
          width={isCompact ? 52 : 72}
          lineColor={colors.accent}
          lineWidth={1}
          isMirrored={isPreviewMirrored}
        />
      )}
      <View style={styles.texts}>
        <AppText variant={isCompact ? 'bodyStrong' : 'heading'}>{instruction}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
  texts: { flexShrink: 1 },
});
