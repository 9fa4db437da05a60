import { DOOR_KINDS, type DoorKind } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useContract } from '../../hooks/useAccount';
import { CACHE_FIRST } from '../../services/api';
import { useGetDoorsQuery } from '../../services/endpoints/doorsApi';
import { getVisibleData } from '../../services/queryResult';
import { useAppSelector } from '../../store/hooks';
import { selectPinnedDoors } from '../../store/userDataSlice';
import { DoorCard } from './DoorCard';

function PinnedDoorsOfKind({ kind }: { kind: DoorKind }): ReactNode {
  const pinnedDoors = useAppSelector(selectPinnedDoors) ?? {};
  // A cached list is not refetched, so a warm start sends no further request.
  const query = useGetDoorsQuery(
    { kind, contractId: useContract().id },
    { ...CACHE_FIRST, skip: !Object.values(pinnedDoors).includes(kind) },
  );

  return getVisibleData(query)
    ?.filter(door => door.id in pinnedDoors)
    .map(door => <DoorCard key={door.id} door={door} />);
}

/** The selected contract's doors and barriers that the user has pinned to Home. */
export function PinnedDoors(): ReactNode {
  return DOOR_KINDS.map(kind => <PinnedDoorsOfKind key={kind} kind={kind} />);
}
