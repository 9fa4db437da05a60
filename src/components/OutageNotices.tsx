import { MINUTE_MS, type Outage } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks/useAccount';
import { useFormatter } from '../hooks/useFormatter';
import { useServerTime } from '../hooks/useServerTime';
import { Notice } from './Notice';

function OutageNotice({
  serviceKinds,
  note,
  expectedEndAt,
}: Outage): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const isOverdue = useServerTime(MINUTE_MS) > Date.parse(expectedEndAt);
  const estimate = isOverdue
    ? t('outages.overdue')
    : t('outages.expectedEnd', { time: formatDateTime(expectedEndAt) });
  const services = serviceKinds
    .map(kind => t(`common.serviceKinds.${kind}`))
    .join(', ');

  return (
    <Notice
      tone="warning"
      icon="wrench-outline"
      title={t('outages.title', { services })}
      message={note ? `${note}\n${estimate}` : estimate}
    />
  );
}

/** The active outages that affect the selected contract. */
export function OutageNotices(): ReactNode {
  return useAccount().outages.map(outage => (
    <OutageNotice key={outage.id} {...outage} />
  ));
}
