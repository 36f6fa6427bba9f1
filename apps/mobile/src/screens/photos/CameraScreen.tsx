import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';

import { useAppWindow } from '../../appWindow/appWindow';
import { useSharedState } from '../../appWindow/sharedState';
import { useQuery } from '../../appWindow/useQuery';
import { ImportProgressDialog } from '../../components/photos/ImportProgressDialog';
import { usePhotoImport } from '../../components/photos/usePhotoImport';
import { createCameraDraft, retakeDraft } from '../../domain/photos/createDrafts';
import { listDrafts } from '../../domain/photos/draftRepository';
import type { PhotoView } from '../../domain/photos/photo';
import { getLatestPhoto, getPhotoSeries } from '../../domain/photos/photoRepository';
import { PHOTO_SET_VIEWS, PHOTO_VIEW_LABELS } from '../../domain/photos/photoViews';
import type { ScreenProps } from '../../routeTypes';
import type { ImageFile } from '../../services/imageProcessor';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ThemeProvider } from '../../ui/theme';
import { CameraUnavailable } from './camera/CameraUnavailable';
import { CaptureModeChips } from './camera/CaptureModeChips';
import { CapturePanel } from './camera/CapturePanel';
import { FlashButton } from './camera/FlashButton';
import { SetProgress } from './camera/SetProgress';
import { useCameraAccessPrompt } from './camera/useCameraAccessPrompt';

/** Takes one photo, a guided set of five, or a new image for an existing draft. */
export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactElement {
  const { photoView = 'front', isSet = false, retakeDraftId, lesionId } = route.params ?? {};
  const subject = { photoView, lesionId };
  const context = useSharedState();
  const { windowId } = useAppWindow();
  const previousPhoto = useQuery(getLatestPhoto, getPhotoSeries(subject));
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [cameraError, setCameraError] = useState<Error | null>(null);
  const { openLibrary, progress } = usePhotoImport((importFailures) =>
    navigation.popTo('ConfirmPhotos', { importFailures }),
  );

  const { status: accessStatus, openSystemSettings } = useCameraAccessPrompt();
  const isDenied = accessStatus === 'denied';
  const isUnavailable = isDenied || cameraError !== null;

  const viewIndex = PHOTO_SET_VIEWS.findIndex((setView) => setView === photoView);
  const selectView = (view: PhotoView): void => navigation.setParams({ photoView: view });

  /** Goes on to whatever this window has photographed, or back if there is nothing. */
  function finishCapture(): void {
    // The user may have left while the picture was being stored. You then offers the draft.
    if (!navigation.isFocused()) return;
    // `popTo` returns to the confirm screen after a retake, and otherwise replaces this screen.
    if (listDrafts(context.database, windowId).length > 0) navigation.popTo('ConfirmPhotos');
    else navigation.goBack();
  }

  function advanceCapture(): void {
    const nextView = isSet ? PHOTO_SET_VIEWS[viewIndex + 1] : undefined;
    if (nextView) selectView(nextView);
    else finishCapture();
  }

  async function storePicture(picture: ImageFile): Promise<void> {
    if (retakeDraftId) await retakeDraft(context, picture, retakeDraftId);
    else await createCameraDraft(context, picture, { ...subject, windowId });
    advanceCapture();
  }

  function renderSecondaryControl(isBusy: boolean): ReactElement | null {
    if (isSet) {
      return (
        <Button
          label="Skip"
          variant="text"
          isCompact
          isDisabled={isBusy}
          onPress={advanceCapture}
        />
      );
    }
    if (retakeDraftId) return null;
    return (
      <IconButton
        icon={Images}
        label="Choose from library"
        isDisabled={isBusy}
        onPress={() => openLibrary(subject)}
      />
    );
  }

  const viewLabel = PHOTO_VIEW_LABELS[photoView];
  const setTitle = `${viewLabel} · ${viewIndex + 1} of ${PHOTO_SET_VIEWS.length}`;
  const singleTitle = lesionId ? 'Spot photo' : `${viewLabel} view`;
  const header = (
    <>
      <ScreenHeader
        title={isSet ? setTitle : singleTitle}
        backKind="close"
        onBack={isSet ? finishCapture : () => navigation.goBack()}
        trailing={!isUnavailable && <FlashButton isOn={isFlashOn} onChange={setIsFlashOn} />}
      />
      {isSet && <SetProgress viewIndex={viewIndex} />}
      {!isSet && !retakeDraftId && !lesionId && !isUnavailable && (
        <CaptureModeChips
          photoView={photoView}
          onSelectView={selectView}
          onStartSet={() => navigation.setParams({ photoView: 'front', isSet: true })}
        />
      )}
    </>
  );

  return (
    <ThemeProvider themeName="viewer">
      <Screen header={header} isScrollable={isUnavailable}>
        {isUnavailable && (
          <CameraUnavailable
            reason={isDenied ? 'denied' : 'failed'}
            onRemedy={isDenied ? openSystemSettings : () => setCameraError(null)}
            onOpenLibrary={() => openLibrary(subject)}
          />
        )}
        {accessStatus === 'granted' && !cameraError && (
          <CapturePanel
            photoView={photoView}
            previousPhoto={previousPhoto}
            isFlashOn={isFlashOn}
            onPicture={storePicture}
            onCameraError={setCameraError}
            renderSecondaryControl={renderSecondaryControl}
          />
        )}
        {progress && <ImportProgressDialog {...progress} />}
      </Screen>
    </ThemeProvider>
  );
}
