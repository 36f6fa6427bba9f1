import { getClosure, isLesionOutcome, type LesionEvent } from '../lesions/lesion';
import { getLesion } from '../lesions/lesionRepository';
import { LESION_EVENT_TABLE, type RecordsByTable } from './backupTables';
import type { BackupContext, BackupTask } from './backupTask';

/**
 * Returns the ids of the lesions that are closed on this device, but that the backup shows were
 * watched again later. Left closed, they would get the later check-ins and give no advice.
 */
export async function planReopenedLesions(
  { database }: BackupContext,
  newRecords: RecordsByTable,
  task: BackupTask,
): Promise<string[]> {
  const newEvents = (newRecords.get(LESION_EVENT_TABLE) ?? []) as LesionEvent[];
  const latestEventsByLesionId = new Map<string, LesionEvent>();
  for (const event of newEvents) {
    const latestEvent = latestEventsByLesionId.get(event.lesionId) ?? event;
    if (event.createdAt >= latestEvent.createdAt) latestEventsByLesionId.set(event.lesionId, event);
  }

  const lesionIds: string[] = [];
  for (const { lesionId, type, createdAt } of latestEventsByLesionId.values()) {
    if (isLesionOutcome(type)) continue;
    await task.yieldToEventLoop();
    const lesion = getLesion(database, lesionId);
    const isLatest = lesion?.events.every((event) => event.createdAt < createdAt);
    if (lesion && getClosure(lesion) && isLatest) lesionIds.push(lesionId);
  }
  return lesionIds;
}
