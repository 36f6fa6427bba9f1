import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useCloseWhenRemoved } from '../../appWindow/useCloseWhenRemoved';
import { useQuery } from '../../appWindow/useQuery';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { usePhotoLabel } from '../../components/photos/usePhotoLabel';
import { useZoom } from '../../components/photos/useZoom';
import { ZoomableView } from '../../components/photos/ZoomableView';
import { getPhoto } from '../../domain/photos/photoRepository';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ThemeProvider } from '../../ui/theme';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { dateFormatter } = useSharedState();
  const photo = useQuery(getPhoto, route.params.photoId);
  const getPhotoLabel = usePhotoLabel();
  const zoom = useZoom();
  useCloseWhenRemoved(!photo);

  return (
    <ThemeProvider themeName="viewer">
      <Screen
        isScrollable={false}
        isFullWidth
        header={
          <ScreenHeader
            title={photo ? dateFormatter.formatDate(photo.localDate, 'full') : ''}
            backKind="close"
            onBack={() => navigation.goBack()}
          />
        }
        footer={
          <AppText variant="secondary" color="textSecondary" align="center">
            Pinch or double-tap to zoom
          </AppText>
        }
      >
        {photo && (
          <ZoomableView
            zoom={zoom}
            label={getPhotoLabel(photo)}
            contentAspectRatio={photo.width / photo.height}
            style={styles.fill}
          >
            <PhotoImage photo={photo} isFullResolution style={styles.fill} />
          </ZoomableView>
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
