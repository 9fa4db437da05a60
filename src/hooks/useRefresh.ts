import { useState } from 'react';
import type { Refresh } from '../components/screen/useScrollProps';
import type { QueryResult } from '../services/queryResult';

/** Pull to refresh for data that does not come from billing. */
export function useRefresh(queries: Pick<QueryResult, 'refetch'>[]): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  }

  return { isRefreshing, start: refetchQueries };
}
