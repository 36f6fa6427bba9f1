import { DATABASE_DIRECTORY } from '../../services/databaseDriver';
import type { Services } from '../../services/services';
import { PHOTO_DIRECTORY } from '../photos/photo';
import { SHARED_FILES_DIRECTORY } from '../storage/sharedFiles';

const EXPORTED_DIRECTORIES = [DATABASE_DIRECTORY, 'mmkv', PHOTO_DIRECTORY];
const STAGING_DIRECTORY = `${SHARED_FILES_DIRECTORY}/raw-files`;
const ARCHIVE_PATH = `${SHARED_FILES_DIRECTORY}/dental-photo-journal-raw-files.zip`;

type Dependencies = Pick<Services, 'documentFiles' | 'cacheFiles' | 'archiver' | 'shareSheet'>;

/** Shares the stored files exactly as they are, for a journal that no longer opens. */
export async function exportRawFiles(dependencies: Dependencies): Promise<void> {
  const { cacheFiles, archiver, shareSheet } = dependencies;
  try {
    cacheFiles.createDirectory(STAGING_DIRECTORY);
    for (const directory of EXPORTED_DIRECTORIES) await stageDirectory(dependencies, directory);
    cacheFiles.deletePath(ARCHIVE_PATH);
    await archiver.createArchive(
      cacheFiles.getUri(STAGING_DIRECTORY),
      cacheFiles.getUri(ARCHIVE_PATH),
    );
  } finally {
    cacheFiles.deletePath(STAGING_DIRECTORY);
  }
  await shareSheet.shareFile({ uri: cacheFiles.getUri(ARCHIVE_PATH), mimeType: 'application/zip' });
}

async function stageDirectory(dependencies: Dependencies, directory: string): Promise<void> {
  const { documentFiles, cacheFiles } = dependencies;
  for (const { name, isDirectory } of documentFiles.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (isDirectory) await stageDirectory(dependencies, path);
    else await cacheFiles.copyFile(documentFiles.getUri(path), `${STAGING_DIRECTORY}/${path}`);
  }
}
