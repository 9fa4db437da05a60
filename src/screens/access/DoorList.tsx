import type { DoorKind } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { SERVICE_ICONS } from '../../components/serviceIcons';
import type { Door } from '../../services/endpoints/doorsApi';
import type { QueryResult } from '../../services/queryResult';
import { DoorLogLink } from '../doorLog/DoorLogLink';
import { DoorCard } from './DoorCard';
import { PinButton } from './PinButton';

interface DoorListProps {
  kind: DoorKind;
  query: QueryResult<Door[]>;
}

export function DoorList({ kind, query }: DoorListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryState
      query={query}
      emptyState={{
        isEmpty: query.currentData?.length === 0,
        icon: SERVICE_ICONS[kind],
        title: t(`access.${kind}.emptyTitle`),
        message: t(`access.${kind}.emptyMessage`),
        action: { label: t('access.checkAgain'), onPress: query.refetch },
      }}
    >
      {doors => (
        <Column gap="md">
          {doors.map(door => (
            <DoorCard
              key={door.id}
              door={door}
              accessory={<PinButton door={door} />}
            />
          ))}
          <AppText variant="caption" color="muted" isCentered>
            {t(`access.${kind}.pinHint`)}
          </AppText>
          <DoorLogLink />
        </Column>
      )}
    </QueryState>
  );
}
