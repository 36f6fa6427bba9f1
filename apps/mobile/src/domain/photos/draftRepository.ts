import { eq, inArray, sql } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { getNextUpdatedAt } from '../../database/columns';
import { photoDrafts } from '../../database/schema/photos';
import type { DomainContext } from '../domainContext';
import type { PhotoDetails, PhotoDraft } from './photo';
import { getChangedColumns } from './photoDetails';
import { commitAndDeleteFiles } from './photoFiles';

export type DraftChanges = Partial<PhotoDetails & Pick<PhotoDraft, 'crop'>>;

export function getDraft(database: DatabaseReader, draftId: string): PhotoDraft | null {
  return database.select().from(photoDrafts).where(eq(photoDrafts.id, draftId)).get() ?? null;
}

/** In the order in which they were added. */
export function listDrafts(database: DatabaseReader, windowId: string): PhotoDraft[] {
  return database
    .select()
    .from(photoDrafts)
    .where(eq(photoDrafts.windowId, windowId))
    .orderBy(sql`rowid`)
    .all();
}

/** Does nothing when the draft has been saved or discarded. */
export function updateDraft(
  { clock, database }: Pick<DomainContext, 'clock' | 'database'>,
  draftId: string,
  changes: DraftChanges,
): void {
  const draft = getDraft(database, draftId);
  if (!draft) return;
  const currentTime = clock.getCurrentTime();
  const columns = {
    ...getChangedColumns(draft, changes, currentTime),
    dateIssue: changes.localDate === undefined ? draft.dateIssue : null,
    updatedAt: getNextUpdatedAt(draft.updatedAt, currentTime),
  };
  database.write((transaction) =>
    transaction.update(photoDrafts).set(columns).where(eq(photoDrafts.id, draftId)).run(),
  );
}

export function discardDraft(
  context: Pick<DomainContext, 'database' | 'documentFiles'>,
  draftId: string,
): void {
  commitAndDeleteFiles(context, (transaction) =>
    transaction.delete(photoDrafts).where(eq(photoDrafts.id, draftId)).returning().all(),
  );
}

/** Gives `windowId` the drafts of windows that no longer exist. */
export function adoptOrphanedDrafts(
  { database, windowManager }: Pick<DomainContext, 'database' | 'windowManager'>,
  windowId: string,
): void {
  const closedWindowIds = database
    .selectDistinct({ ownerId: photoDrafts.windowId })
    .from(photoDrafts)
    .all()
    .map(({ ownerId }) => ownerId)
    .filter(
      (ownerId) => ownerId !== windowId && windowManager.getWindowState(ownerId) === 'closed',
    );
  if (closedWindowIds.length === 0) return;
  database.write((transaction) =>
    transaction
      .update(photoDrafts)
      .set({ windowId })
      .where(inArray(photoDrafts.windowId, closedWindowIds))
      .run(),
  );
}
