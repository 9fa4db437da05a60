import type { Pass } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { QueryState } from '../../components/QueryState';
import { StatusChip } from '../../components/StatusChip';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetPassesInfiniteQuery } from '../../services/endpoints/passesApi';
import { listPageItems } from '../../services/paging';
import { usePassDisplay } from './usePassDisplay';

function PassRow({ pass }: { pass: Pass }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { title, icon, isActive, chip } = usePassDisplay(pass);
  const { guestName, plate, validFrom, validTo } = pass;

  return (
    <ListCard
      icon={icon}
      tone={isActive ? 'primary' : 'muted'}
      title={title}
      subtitle={guestName && plate ? plate : undefined}
      caption={
        validTo
          ? `${formatDateTime(validFrom)} – ${formatDateTime(validTo)}`
          : t('passes.kindTitles.permanent')
      }
      accessory={<StatusChip {...chip} />}
      onPress={() => navigation.navigate('PassDetail', { pass })}
    />
  );
}

function useCreateAction(): { label: string; onPress(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('passes.new'),
    onPress: () => navigation.navigate('NewPass'),
  };
}

export function NewPassButton(): ReactNode {
  return <IconButton icon="plus" {...useCreateAction()} />;
}

export function PassList(): ReactNode {
  const { t } = useTranslation();
  const query = useGetPassesInfiniteQuery(useContract().id);
  const passes = listPageItems(query);
  const createAction = useCreateAction();

  return (
    <QueryState
      query={query}
      emptyState={{
        isEmpty: passes.length === 0,
        icon: 'badge-account-horizontal-outline',
        title: t('passes.emptyTitle'),
        message: t('passes.emptyMessage'),
        action: createAction,
      }}
    >
      {() => (
        <Column gap="md">
          {passes.map(pass => (
            <PassRow key={pass.id} pass={pass} />
          ))}
          {query.hasNextPage && (
            <Button
              label={t('common.showMore')}
              variant="text"
              isLoading={query.isFetching}
              onPress={query.fetchNextPage}
            />
          )}
        </Column>
      )}
    </QueryState>
  );
}
