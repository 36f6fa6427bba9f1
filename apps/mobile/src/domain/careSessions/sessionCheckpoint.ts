import * as z from 'zod/mini';

import type { KeyValueStore } from '../../services/keyValueStore';
import { createStoredValue, type StoredValue } from '../storage/storedValue';

const checkpointSchema = z.object({
  start: z.object({ id: z.string(), startedAtMs: z.number(), localDate: z.iso.date() }),
  steps: z.object({ brushed: z.boolean(), interdental: z.boolean(), rinsed: z.boolean() }),
  elapsedMs: z.number().check(z.gte(0)),
  lastRunAtMs: z.number(),
});

/** The unfinished session, saved every second so that it survives a process kill. */
export type SessionCheckpoint = z.infer<typeof checkpointSchema>;

/** What is fixed when a session starts. */
export type SessionStart = SessionCheckpoint['start'];

export function createCheckpointStore(
  keyValueStore: KeyValueStore,
): StoredValue<SessionCheckpoint> {
  return createStoredValue(keyValueStore, 'careSessionCheckpoint', checkpointSchema);
}
