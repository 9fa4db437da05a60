import { DAY_MS, type Help } from '@domivo/domain';
import { useEffect } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import { helpApi, useGetHelpQuery } from '../../services/endpoints/helpApi';
import type { QueryResult } from '../../services/queryResult';
import { useAppSelector } from '../../store/hooks';

const MAX_AGE_MS = 7 * DAY_MS;

export function useHelpQuery(): QueryResult<Help> {
  const { data, fulfilledTimeStamp } = useAppSelector(state => state.help);
  return { ...useGetHelpQuery(), currentData: data, fulfilledTimeStamp };
}

/**
 * Support's phone is needed most without a connection, so it is stored ahead.
 * Without a session, this request also has the server check the app's version.
 */
export function useHelpPrefetch(): void {
  const { store } = useRuntime();
  const status = useAppSelector(state => state.session.status);

  useEffect(() => {
    const { fulfilledTimeStamp = 0 } = store.getState().help;
    const isOutdated = Date.now() - fulfilledTimeStamp > MAX_AGE_MS;
    if (status === 'signedIn' ? isOutdated : status !== 'restoring') {
      store.dispatch(
        helpApi.util.prefetch('getHelp', undefined, { force: true }),
      );
    }
  }, [status, store]);
}
