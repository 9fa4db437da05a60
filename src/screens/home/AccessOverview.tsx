import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { SERVICE_ICONS } from '../../components/serviceIcons';
import { useContract } from '../../hooks/useAccount';
import { CACHE_FIRST } from '../../services/api';
import { useGetDoorsQuery } from '../../services/endpoints/doorsApi';
import { getVisibleData } from '../../services/queryResult';
import { useAppSelector } from '../../store/hooks';
import { selectPinnedDoors } from '../../store/userDataSlice';
import { DoorCard } from '../access/DoorCard';
import { AccessSummary } from '../household/AccessSummary';

/** Home of the `access_only` role: every door, the pinned ones first. */
export function AccessOverview(): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, accessEndDate } = useContract();
  const pinnedDoors = useAppSelector(selectPinnedDoors) ?? {};
  const intercomQuery = useGetDoorsQuery(
    { kind: 'intercom', contractId },
    CACHE_FIRST,
  );
  const barrierQuery = useGetDoorsQuery(
    { kind: 'barrier', contractId },
    CACHE_FIRST,
  );
  const queries = [intercomQuery, barrierQuery];
  const doors = queries
    .flatMap(query => getVisibleData(query) ?? [])
    .sort(
      (first, second) =>
        Number(second.id in pinnedDoors) - Number(first.id in pinnedDoors),
    );

  return (
    <>
      {doors.map(door => (
        <DoorCard key={door.id} door={door} />
      ))}
      <QueryState
        query={queries.find(query => !getVisibleData(query)) ?? intercomQuery}
        hasStaleNotice={false}
        emptyState={{
          isEmpty: doors.length === 0,
          icon: SERVICE_ICONS.intercom,
          title: t('access.intercom.emptyTitle'),
          message: t('household.noDoors'),
        }}
      />
      <SectionCard>
        <AccessSummary role="access_only" endDate={accessEndDate} />
      </SectionCard>
    </>
  );
}
