import { useState } from 'react';

import type { DatabaseReader } from '../database/appDatabase';
import { useQuery } from './useQuery';

interface PagedQuery<Row> {
  rows: Row[];
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** Like `useQuery`, for a list that grows by `pageSize` rows on request. */
export function usePagedQuery<Row>(
  listRows: (database: DatabaseReader, limit: number) => Row[],
  pageSize: number,
): PagedQuery<Row> {
  const [maxRowCount, setMaxRowCount] = useState(pageSize);
  // The extra row tells whether there is another page.
  const rows = useQuery(listRows, maxRowCount + 1);
  return {
    rows: rows.slice(0, maxRowCount),
    hasNextPage: rows.length > maxRowCount,
    loadNextPage: () => setMaxRowCount(maxRowCount + pageSize),
  };
}
