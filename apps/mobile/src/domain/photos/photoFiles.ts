import type { Transaction } from '../../database/appDatabase';
import type { JpegOptions } from '../../services/imageProcessor';
import type { DomainContext } from '../domainContext';
import { throwIfAborted } from '../operations/abortError';
import { deletePendingFiles, markFilesPending, unmarkFilesPending } from './pendingFiles';
import { PHOTO_DIRECTORY, type PhotoFiles } from './photo';

export type PhotoFileContext = Pick<
  DomainContext,
  'clock' | 'database' | 'documentFiles' | 'imageProcessor' | 'operations' | 'randomSource'
>;

export type ImageEdit = Pick<JpegOptions, 'crop' | 'rotationDegrees' | 'isFlippedHorizontally'>;

/** Changes rows, and returns the photos whose files those rows no longer refer to. */
type RowChange = (transaction: Transaction) => PhotoFiles[];

const PHOTO_JPEG: JpegOptions = { maxLongEdge: 3072, quality: 0.9 };
const THUMBNAIL_JPEG: JpegOptions = { maxLongEdge: 480, quality: 0.8 };

/** Commits `changeRows`, then deletes the files that it released. */
export function commitAndDeleteFiles(
  context: Pick<DomainContext, 'database' | 'documentFiles'>,
  changeRows: RowChange,
): void {
  const releasedPaths = context.database.write((transaction) => {
    const paths = changeRows(transaction).flatMap((files) => [files.localUri, files.thumbnailUri]);
    if (paths.length > 0) markFilesPending(transaction, paths);
    return paths;
  });
  deletePendingFiles(context, releasedPaths);
}

/**
 * Writes a normalized photo and its thumbnail under new names, commits `changeRows`, then deletes
 * the files that it released. A failure at any step leaves either the old state or the new one.
 */
export function writePhotoFiles(
  context: PhotoFileContext,
  sourceUri: string,
  edit: ImageEdit,
  changeRows: (transaction: Transaction, files: PhotoFiles) => PhotoFiles[],
): Promise<void> {
  const { database, documentFiles, imageProcessor } = context;

  return context.operations.runOperation(async (signal) => {
    const basePath = `${PHOTO_DIRECTORY}/${context.randomSource.generateUuid()}`;
    const localUri = `${basePath}.jpg`;
    const thumbnailUri = `${basePath}-thumbnail.jpg`;
    const newPaths = [localUri, thumbnailUri];
    database.write((transaction) => markFilesPending(transaction, newPaths));

    try {
      const image = await imageProcessor.renderJpeg(sourceUri, { ...edit, ...PHOTO_JPEG });
      await documentFiles.moveFile(image.uri, localUri);
      const thumbnail = await imageProcessor.renderJpeg(
        documentFiles.getUri(localUri),
        THUMBNAIL_JPEG,
      );
      await documentFiles.moveFile(thumbnail.uri, thumbnailUri);
      throwIfAborted(signal);

      const files = { localUri, thumbnailUri, width: image.width, height: image.height };
      commitAndDeleteFiles(context, (transaction) => {
        unmarkFilesPending(transaction, newPaths);
        return changeRows(transaction, files);
      });
    } catch (error) {
      deletePendingFiles(context, newPaths);
      throw error;
    }
  });
}
