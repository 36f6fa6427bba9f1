import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAction } from '../../appWindow/useAction';
import type { PhotoSubject } from '../../domain/photos/photo';
import { Banner } from '../../ui/Banner';
import { ImportProgressDialog } from './ImportProgressDialog';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoImport } from './usePhotoImport';

interface AddPhoto {
  /** Opens the camera, or the library when camera access is denied. */
  addPhoto: (subject: PhotoSubject, isSet?: boolean) => void;
  openLibrary: (subject: PhotoSubject) => void;
  isImporting: boolean;
  /** The denied-access banner and the import's progress, for the screen to render. */
  notices: ReactElement;
}

export function useAddPhoto(): AddPhoto {
  const navigation = useNavigation();
  const cameraAccess = useCameraAccess();
  const { openLibrary, progress } = usePhotoImport((importFailures) =>
    navigation.navigate('ConfirmPhotos', { importFailures }),
  );

  const { run: addPhoto } = useAction(async (subject: PhotoSubject, isSet?: boolean) => {
    if (await cameraAccess.requestAccess()) navigation.navigate('Camera', { ...subject, isSet });
    else openLibrary(subject);
  }, 'The camera couldn’t be opened');

  const notices = (
    <>
      {cameraAccess.status === 'denied' && (
        <Banner
          tone="warning"
          title="Camera access is off"
          message="Turn it on in your device’s settings to take photos here. Until then, Add photo opens your library."
          action={{ label: 'Open Settings', onPress: cameraAccess.openSystemSettings }}
        />
      )}
      {progress && <ImportProgressDialog {...progress} />}
    </>
  );

  return { addPhoto, openLibrary, isImporting: progress !== null, notices };
}
