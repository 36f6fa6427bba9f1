import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { PhotoLibrary, PickedPhoto } from '../services/photoLibrary';

/** Keeps only the date of the EXIF data, which can also hold a GPS position. */
function toPickedPhoto({ uri, width, height, fileName, exif }: ImagePickerAsset): PickedPhoto {
  const exifDateTime: unknown = exif?.DateTimeOriginal;
  return {
    uri,
    width,
    height,
    fileName: fileName ?? null,
    exifDateTime: typeof exifDateTime === 'string' ? exifDateTime : null,
  };
}

export function createPhotoLibraryAdapter(): PhotoLibrary {
  return {
    async pickPhotos(selectionLimit) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        exif: true,
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
        // With these two options the picker copies each file and reads only its header, so an
        // oversized or corrupt photo is not decoded and does not fail the whole selection.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return assets?.map(toPickedPhoto) ?? [];
    },

    async takeInterruptedSelection() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result && result.assets ? result.assets.map(toPickedPhoto) : [];
    },
  };
}
