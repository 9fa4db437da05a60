import {
  type Payment,
  PAYMENT_POLL_DURATION_MS,
  PAYMENT_POLL_INTERVAL_MS,
} from '@domivo/domain';
import { useEffect, useState } from 'react';
import { api } from '../../services/api';
import {
  paymentsApi,
  useGetPaymentQuery,
} from '../../services/endpoints/paymentsApi';
import type { QueryResult } from '../../services/queryResult';
import { useAppDispatch } from '../../store/hooks';
import { subscribeToForeground } from '../../utils/subscribeToForeground';

interface PaymentStatusResult {
  query: QueryResult<Payment>;
  isPollingExpired: boolean;
}

/** The period restarts in the foreground: the payment page takes time too. */
function useIsPollingExpired(): boolean {
  const [isExpired, setIsExpired] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartPeriod(): void {
      clearTimeout(timer);
      setIsExpired(false);
      timer = setTimeout(() => setIsExpired(true), PAYMENT_POLL_DURATION_MS);
    }
    restartPeriod();
    const unsubscribe = subscribeToForeground(restartPeriod);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, []);

  return isExpired;
}

/** Polls a payment until it has failed or reached the balance, or time is up. */
export function usePaymentStatus(paymentId: string): PaymentStatusResult {
  const dispatch = useAppDispatch();
  const isPollingExpired = useIsPollingExpired();
  const { status, isCredited, contractId } =
    paymentsApi.endpoints.getPayment.useQueryState(paymentId).currentData ?? {};
  const isPolling = !isPollingExpired && status !== 'failed' && !isCredited;
  const query = useGetPaymentQuery(paymentId, {
    pollingInterval: isPolling ? PAYMENT_POLL_INTERVAL_MS : 0,
  });

  // The balance and the saved card must follow even without the event socket.
  useEffect(() => {
    if (status === 'succeeded') {
      dispatch(
        api.util.invalidateTags([
          'Home',
          { type: 'Billing', id: contractId },
          { type: 'Autopay', id: contractId },
        ]),
      );
    }
  }, [dispatch, status, isCredited, contractId]);

  return { query, isPollingExpired };
}
