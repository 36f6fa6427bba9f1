import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useToast } from '../../appWindow/toasts';
import { useAction } from '../../appWindow/useAction';
import { useCloseWhenRemoved } from '../../appWindow/useCloseWhenRemoved';
import { useQuery } from '../../appWindow/useQuery';
import { PhotoLesionRow } from '../../components/lesions/PhotoLesionRow';
import { PastReadings } from '../../components/photoReadings/PastReadings';
import { ReadPhotoButton } from '../../components/photoReadings/ReadPhotoButton';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { usePhotoLabel } from '../../components/photos/usePhotoLabel';
import { UrgentHelpCard } from '../../components/urgentCare/UrgentHelpCard';
import { deletePhoto, editPhotoImage } from '../../domain/photos/editPhoto';
import type { PhotoEntry } from '../../domain/photos/photo';
import type { ImageEdit } from '../../domain/photos/photoFiles';
import { getPhoto } from '../../domain/photos/photoRepository';
import { getSubjectLabel } from '../../domain/photos/photoViews';
import { sharePhoto } from '../../domain/photos/sharePhoto';
import type { ScreenProps } from '../../routeTypes';
import { AppPressable } from '../../ui/AppPressable';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MediaScreen } from '../../ui/MediaScreen';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { space } from '../../ui/tokens';
import { CompareWithPreviousRow } from './detail/CompareWithPreviousRow';
import { PhotoSummary } from './detail/PhotoSummary';
import { PhotoMat } from './PhotoMat';
import { Toolbar } from './Toolbar';

type PhotoDetailProps = ScreenProps<'PhotoDetail'>;

export function PhotoDetailScreen({ navigation, route }: PhotoDetailProps): ReactElement {
  const photo = useQuery(getPhoto, route.params.photoId);
  useCloseWhenRemoved(!photo);
  return photo ? <PhotoDetail photo={photo} navigation={navigation} /> : <Screen>{null}</Screen>;
}

function PhotoDetail({
  photo,
  navigation,
}: { photo: PhotoEntry } & Pick<PhotoDetailProps, 'navigation'>): ReactElement {
  const context = useSharedState();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const getPhotoLabel = usePhotoLabel();
  const hasFile = context.documentFiles.hasFile(photo.localUri);
  const openViewer = (): void => navigation.navigate('PhotoViewer', { photoId: photo.id });

  const share = useAction(() => sharePhoto(context, photo), 'The photo couldn’t be shared');
  const editImage = useAction(
    (edit: ImageEdit) => editPhotoImage(context, photo, edit),
    'The photo couldn’t be changed',
  );
  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'Its note and readings go with it. Visit questions stay. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletePhoto(context, photo.id);
    showToast({ message: 'Photo deleted' });
  }, 'The photo couldn’t be deleted');

  const media = (
    <>
      <AppPressable aria-label={`${getPhotoLabel(photo)}, open full screen`} onPress={openViewer}>
        <PhotoMat aspectRatio={photo.width / photo.height} minAspectRatio={1}>
          <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
        </PhotoMat>
      </AppPressable>
      {hasFile ? (
        <Toolbar
          isDisabled={editImage.isRunning}
          tools={[
            { icon: ZoomIn, label: 'Zoom', onPress: openViewer },
            {
              icon: RotateCw,
              label: 'Rotate',
              onPress: () => editImage.run({ rotationDegrees: 90 }),
            },
            {
              icon: ArrowLeftRight,
              label: 'Flip',
              onPress: () => editImage.run({ isFlippedHorizontally: true }),
            },
          ]}
        />
      ) : (
        <Banner
          tone="warning"
          icon={ImageOff}
          title="This photo isn’t on this device"
          message="Its date and note are safe. Restoring a backup that has the photo brings it back."
        />
      )}
    </>
  );

  return (
    <MediaScreen
      media={media}
      header={
        <ScreenHeader
          title={getSubjectLabel(photo)}
          onBack={() => navigation.goBack()}
          trailing={
            hasFile && <IconButton icon={Share} label="Save or share" onPress={share.run} />
          }
        />
      }
    >
      <PhotoSummary
        photo={photo}
        onEdit={() => navigation.navigate('EditPhoto', { photoId: photo.id })}
      />
      <UrgentHelpCard text={photo.note} />
      {photo.lesionId && <PhotoLesionRow lesionId={photo.lesionId} />}
      {hasFile && <CompareWithPreviousRow photo={photo} />}
      {hasFile && <ReadPhotoButton photo={photo} />}
      <PastReadings photoId={photo.id} />
      <Button
        label="Delete photo"
        icon={Trash}
        variant="danger"
        onPress={remove.run}
        style={styles.deleteButton}
      />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: space.md } });
