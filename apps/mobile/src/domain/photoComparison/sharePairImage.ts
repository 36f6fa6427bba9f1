import type { DomainContext } from '../domainContext';
import { throwIfAborted } from '../operations/abortError';
import type { ComparedPair } from './comparedPair';

const SHARED_IMAGE_DIRECTORY = 'comparisons';

/** Shares the temporary JPEG that `captureImage` writes, under a name that holds both dates. */
export async function sharePairImage(
  context: Pick<DomainContext, 'cacheFiles' | 'operations' | 'shareSheet'>,
  { older, newer }: ComparedPair,
  captureImage: () => Promise<string>,
): Promise<void> {
  const { cacheFiles } = context;
  const path = `${SHARED_IMAGE_DIRECTORY}/photos-${older.localDate}-and-${newer.localDate}.jpg`;

  await context.operations.runOperation(async (signal) => {
    // The receiving app can still be reading after the sheet closes, so the last image stays.
    cacheFiles.deletePath(SHARED_IMAGE_DIRECTORY);
    await cacheFiles.moveFile(await captureImage(), path);
    throwIfAborted(signal);
  });
  await context.shareSheet.shareFile({ uri: cacheFiles.getUri(path), mimeType: 'image/jpeg' });
}
