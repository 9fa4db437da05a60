import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../hooks/useFormatter';
import type { QueryResult } from '../services/queryResult';
import { useAppSelector } from '../store/hooks';
import type { Instant } from '../utils/formatter';
import { Notice } from './Notice';

interface StaleNoticeProps {
  queries: QueryResult[];
  /** From useBillingRefresh: the server answers, but its billing system does not. */
  billingStaleSince?: string;
}

/** Says when the data on screen was last updated, if it may be out of date. */
export function StaleNotice({
  queries,
  billingStaleSince,
}: StaleNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const isConnected = useAppSelector(state => state.connectivity.isConnected);
  const clockOffsetMs = useAppSelector(state => state.clock.offsetMs);

  function renderNotice(title: string, updatedAt: Instant): ReactNode {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={title}
        message={t('common.lastUpdated', { time: formatDateTime(updatedAt) })}
      />
    );
  }

  const staleTimes = queries
    .filter(query => query.error || !isConnected)
    .flatMap(query => query.fulfilledTimeStamp ?? []);

  if (staleTimes.length > 0) {
    return renderNotice(
      t(isConnected ? 'common.serverUnreachable' : 'common.offline'),
      Math.min(...staleTimes) + clockOffsetMs,
    );
  }
  return billingStaleSince
    ? renderNotice(t('common.billingUnreachable'), billingStaleSince)
    : null;
}
