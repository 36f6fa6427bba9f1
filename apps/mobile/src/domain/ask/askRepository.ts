import { count, desc, eq, sql } from 'drizzle-orm';

import type { AppDatabase, DatabaseReader } from '../../database/appDatabase';
import { askItems, type AskItem } from '../../database/schema/ask';

/** The newest `maxItemCount` items, newest first. */
export function listAskItems(database: DatabaseReader, maxItemCount: number): AskItem[] {
  return database
    .select()
    .from(askItems)
    .orderBy(desc(askItems.createdAt), desc(sql`rowid`))
    .limit(maxItemCount)
    .all();
}

export function countAskItems(database: DatabaseReader): number {
  return database.select({ itemCount: count() }).from(askItems).get()?.itemCount ?? 0;
}

export function insertAskItem(database: AppDatabase, item: AskItem): void {
  database.write((transaction) => transaction.insert(askItems).values(item).run());
}

export function updateAskItem(
  database: AppDatabase,
  itemId: string,
  changes: Partial<AskItem>,
): void {
  database.write((transaction) =>
    transaction.update(askItems).set(changes).where(eq(askItems.id, itemId)).run(),
  );
}

export function deleteAskItem(database: AppDatabase, itemId: string): void {
  database.write((transaction) =>
    transaction.delete(askItems).where(eq(askItems.id, itemId)).run(),
  );
}

export function deleteAllAskItems(database: AppDatabase): void {
  database.write((transaction) => transaction.delete(askItems).run());
}

/** Call at launch: an answer that was streaming ended with the previous process. */
export function stopInterruptedAskItems(database: AppDatabase): void {
  database.write((transaction) =>
    transaction
      .update(askItems)
      .set({ status: 'stopped' })
      .where(eq(askItems.status, 'streaming'))
      .run(),
  );
}
