import { CameraScreen } from '../../screens/photos/CameraScreen';
import { ConfirmPhotosScreen } from '../../screens/photos/ConfirmPhotosScreen';
import { CropPhotoScreen } from '../../screens/photos/CropPhotoScreen';
import { EditPhotoScreen } from '../../screens/photos/EditPhotoScreen';
import { PhotoDetailScreen } from '../../screens/photos/PhotoDetailScreen';
import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
import { defineRoute, EDGE_SWIPE_OPTIONS, TASK_OPTIONS, type RouteElement } from './defineRoute';

export const photoRoutes: RouteElement[] = [
  defineRoute('Camera', CameraScreen, TASK_OPTIONS),
  defineRoute('ConfirmPhotos', ConfirmPhotosScreen),
  defineRoute('CropPhoto', CropPhotoScreen, TASK_OPTIONS),
  defineRoute('PhotoDetail', PhotoDetailScreen),
  defineRoute('EditPhoto', EditPhotoScreen, TASK_OPTIONS),
  defineRoute('PhotoViewer', PhotoViewerScreen, { ...EDGE_SWIPE_OPTIONS, animation: 'fade' }),
];
