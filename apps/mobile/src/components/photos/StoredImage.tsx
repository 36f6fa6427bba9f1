import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';

interface StoredImageProps {
  /** Relative to the documents directory. */
  path: string;
  contentFit: 'contain' | 'cover';
  /** Decodes every pixel instead of as many as the view shows, for a view that is zoomed. */
  isFullResolution?: boolean;
  isMissingTextShown?: boolean;
  onLoad?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An image file, or a placeholder when it is missing or unreadable. The parent names it. */
export function StoredImage({
  path,
  contentFit,
  isFullResolution = false,
  isMissingTextShown = false,
  onLoad,
  style,
}: StoredImageProps): ReactElement {
  const styles = useStyles();
  const { documentFiles } = useSharedState();
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);

  if (path === unreadablePath || !documentFiles.hasFile(path)) {
    return (
      <View
        accessible
        role="img"
        aria-label="Photo missing"
        style={[styles.frame, styles.placeholder, style]}
      >
        <Icon icon={ImageOff} size={22} color="textSecondary" />
        {isMissingTextShown && (
          <AppText variant="caption" align="center">
            Photo missing
          </AppText>
        )}
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={{ uri: documentFiles.getUri(path) }}
        recyclingKey={path}
        // The default also writes a copy to disk, which would outlive a deleted photo.
        cachePolicy="memory"
        contentFit={contentFit}
        allowDownscaling={!isFullResolution}
        onLoad={onLoad}
        onError={() => setUnreadablePath(path)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    backgroundColor: colors.divider,
  },
}));
