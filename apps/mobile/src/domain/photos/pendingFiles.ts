import { inArray } from 'drizzle-orm';

import type { Transaction } from '../../database/appDatabase';
import { pendingFiles } from '../../database/schema/photos';
import type { DomainContext } from '../domainContext';

type PendingFileContext = Pick<DomainContext, 'database' | 'documentFiles'>;

/** Records that no row refers to `paths`, so that they are deleted even after a process kill. */
export function markFilesPending(transaction: Transaction, paths: string[]): void {
  const rows = paths.map((path) => ({ path }));
  transaction.insert(pendingFiles).values(rows).onConflictDoNothing().run();
}

export function unmarkFilesPending(transaction: Transaction, paths: string[]): void {
  transaction.delete(pendingFiles).where(inArray(pendingFiles.path, paths)).run();
}

/** Never throws: on a failure `paths` stay pending, and the next launch tries again. */
export function deletePendingFiles(context: PendingFileContext, paths: string[]): void {
  if (paths.length === 0) return;
  try {
    for (const path of paths) context.documentFiles.deletePath(path);
    context.database.write((transaction) => unmarkFilesPending(transaction, paths));
  } catch {
    // The user's change is already committed or rolled back, so there is nothing to report.
  }
}

/**
 * Runs at launch, before any photo is written. It deletes only recorded names: a file without a
 * row may belong to a database that has yet to be restored.
 */
export function cleanUpPendingFiles(context: PendingFileContext): void {
  const rows = context.database.select().from(pendingFiles).all();
  deletePendingFiles(
    context,
    rows.map((row) => row.path),
  );
}
