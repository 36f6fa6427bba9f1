import type { DomainContext } from '../domainContext';
import { throwIfAborted } from '../operations/abortError';
import { SHARED_FILES_DIRECTORY } from '../storage/sharedFiles';
import type { ComparedPair } from './comparedPair';

/** Shares the temporary JPEG that `captureImage` writes, under a name that holds both dates. */
export async function sharePairImage(
  context: Pick<DomainContext, 'cacheFiles' | 'operations' | 'shareSheet'>,
  { older, newer }: ComparedPair,
  captureImage: () => Promise<string>,
): Promise<void> {
  const { cacheFiles } = context;
  const path = `${SHARED_FILES_DIRECTORY}/photos-${older.localDate}-and-${newer.localDate}.jpg`;

  await context.operations.runOperation(async (signal) => {
    await cacheFiles.moveFile(await captureImage(), path);
    throwIfAborted(signal);
  });
  await context.shareSheet.shareFile({ uri: cacheFiles.getUri(path), mimeType: 'image/jpeg' });
}
