import isDeepEqual from 'fast-deep-equal/es6';
import { useState, useSyncExternalStore } from 'react';

import type { AppDatabase, DatabaseReader } from '../database/appDatabase';
import { useSharedState } from './sharedState';
import { useWriteSubscription } from './useWriteSubscription';

type Query<Args extends unknown[], Result> = (database: DatabaseReader, ...args: Args) => Result;

/**
 * Returns `query(database, ...args)`. It runs again after a write in any window, and the component
 * re-renders only when the result differs.
 */
export function useQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result {
  const { database } = useSharedState();
  const [runCachedQuery] = useState(() => createQueryCache<Args, Result>(database));
  return useSyncExternalStore(useWriteSubscription(), () => runCachedQuery(query, args));
}

function createQueryCache<Args extends unknown[], Result>(
  database: AppDatabase,
): (query: Query<Args, Result>, args: Args) => Result {
  let cached: { inputs: unknown[]; result: Result } | null = null;
  return (query, args) => {
    const inputs = [query, args, database.getRevision()];
    if (cached && isDeepEqual(cached.inputs, inputs)) return cached.result;
    const result = query(database, ...args);
    cached = {
      inputs,
      result: cached && isDeepEqual(cached.result, result) ? cached.result : result,
    };
    return cached.result;
  };
}
