import type { DomainContext } from '../domainContext';
import { SHARED_FILES_DIRECTORY } from '../storage/sharedFiles';
import type { PhotoEntry } from './photo';

/** Shares a copy whose name carries the date and the view, since the file has no metadata. */
export async function sharePhoto(
  context: Pick<DomainContext, 'cacheFiles' | 'documentFiles' | 'shareSheet'>,
  photo: PhotoEntry,
): Promise<void> {
  const { cacheFiles, documentFiles, shareSheet } = context;
  const path = `${SHARED_FILES_DIRECTORY}/${photo.localDate}-${photo.photoView}.jpg`;
  await cacheFiles.copyFile(documentFiles.getUri(photo.localUri), path);
  await shareSheet.shareFile({ uri: cacheFiles.getUri(path), mimeType: 'image/jpeg' });
}
