import { hasPermission } from '@domivo/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Refresh } from '../components/screen/useScrollProps';
import { useSynchronizeContractMutation } from '../services/endpoints/contractsApi';
import type { QueryResult } from '../services/queryResult';
import { useAppSelector } from '../store/hooks';
import { useAccount, useContract } from './useAccount';

export interface BillingRefresh extends Refresh {
  /** When billing was last read, if it did not answer the latest refresh. */
  staleSince: string | undefined;
}

/** Synchronizes the contract, then refetches the account and `queries`. */
export function useBillingRefresh(queries: QueryResult[] = []): BillingRefresh {
  const account = useAccount();
  const contract = useContract();
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);
  const [synchronizeContract, attempt] = useSynchronizeContractMutation();
  const [phase, setPhase] = useState<'idle' | 'synchronizing' | 'refetching'>(
    'idle',
  );

  const refetchQueries = useEffectEvent(async () => {
    await Promise.all(
      [account.query, ...queries].map(query => query.refetch()),
    );
    setPhase('idle');
  });

  // An effect, because a screen that has closed has no queries to refetch.
  useEffect(() => {
    if (phase === 'refetching') {
      void refetchQueries();
    }
  }, [phase]);

  async function startRefresh(): Promise<void> {
    if (hasPermission(contract.role, 'billing')) {
      setPhase('synchronizing');
      await synchronizeContract(contract.id);
    }
    setPhase('refetching');
  }

  // After a timeout, the refetch takes as long again to report its failure.
  const isUnanswered =
    attempt.data?.isSynchronized === false ||
    (attempt.isError && phase === 'refetching');
  const isStale =
    attempt.originalArgs === contract.id &&
    isUnanswered &&
    Date.parse(contract.synchronizedAt) <
      (attempt.startedTimeStamp ?? 0) + clockOffsetMs;

  return {
    isRefreshing: phase !== 'idle',
    start: startRefresh,
    staleSince: isStale ? contract.synchronizedAt : undefined,
  };
}
