import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PhotoFiles } from '../../domain/photos/photo';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { createStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoTileProps {
  photo: PhotoFiles;
  caption: string;
  /** Shown under the caption when the photo needs the user's attention. */
  warning?: string | null;
  'aria-label': string;
  isSelected: boolean;
  onPress: () => void;
}

/** A captioned thumbnail that selects one photo among several. */
export function PhotoTile({
  photo,
  caption,
  warning,
  isSelected,
  ...pressableProps
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable {...pressableProps} aria-selected={isSelected} style={styles.tile}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <PhotoThumbnail photo={photo} size={56} />
      </View>
      <AppText variant="caption" color={isSelected ? 'accent' : 'textSecondary'}>
        {caption}
      </AppText>
      {warning && (
        <AppText variant="caption" color="warning">
          {warning}
        </AppText>
      )}
    </AppPressable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { alignItems: 'center', alignSelf: 'flex-start' },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tile + space.xs,
  },
  selectedRing: { borderColor: colors.accent },
}));
