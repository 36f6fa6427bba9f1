import { useState } from 'react';

import { useAppWindow } from '../../appWindow/appWindow';
import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { listDrafts } from '../../domain/photos/draftRepository';
import { importPhotos, type ImportFailure } from '../../domain/photos/importPhotos';
import { pickLibraryPhotos } from '../../domain/photos/librarySelection';
import type { PhotoSubject } from '../../domain/photos/photo';
import { describeImportFailures } from './describeImportFailures';

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
  stop: () => void;
}

interface PhotoImport {
  openLibrary: (subject: PhotoSubject) => void;
  /** Null while no selection is being imported. */
  progress: ImportProgress | null;
}

/** Turns a library selection into drafts. `onImported` runs when at least one was added. */
export function usePhotoImport(onImported: (failures: ImportFailure[]) => void): PhotoImport {
  const context = useSharedState();
  const { windowId } = useAppWindow();
  const { showMessage } = useDialogs();
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  const { run: openLibrary } = useAction(async (subject: PhotoSubject) => {
    const photos = await pickLibraryPhotos(context, subject);
    if (photos.length === 0) return;

    const initialDraftCount = listDrafts(context.database, windowId).length;
    const controller = new AbortController();
    const onProgress = (completedCount: number): void =>
      setProgress({ completedCount, totalCount: photos.length, stop: () => controller.abort() });
    onProgress(0);
    const failures = await importPhotos(
      context,
      photos,
      { ...subject, windowId },
      { signal: controller.signal, onProgress },
    ).finally(() => setProgress(null));

    if (listDrafts(context.database, windowId).length > initialDraftCount) onImported(failures);
    else if (failures.length > 0) await showMessage(describeImportFailures(failures));
  }, 'Your photos couldn’t be added');

  return { openLibrary, progress };
}
