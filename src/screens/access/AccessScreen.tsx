import {
  CommonActions,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import type { TabParamList } from '../../navigation/routes';
import { useGetDoorsQuery } from '../../services/endpoints/doorsApi';
import { useGetPassesInfiniteQuery } from '../../services/endpoints/passesApi';
import { listPageItems } from '../../services/paging';
import { PassRow } from '../passes/PassRow';
import { DoorList } from './DoorList';
import { ACCESS_SECTIONS, useAccessSections } from './sections';

export function AccessScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: contractId, address } = useContract();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'Access'>>();
  const sections = useAccessSections();
  const section =
    sections.find(({ id }) => id === params?.section) ??
    sections[0] ??
    ACCESS_SECTIONS[0];
  const kind = section.doorKind;
  const doorQuery = useGetDoorsQuery(kind ? { kind, contractId } : skipToken);
  const passQuery = useGetPassesInfiniteQuery(kind ? skipToken : contractId);
  const refresh = useRefresh([kind ? doorQuery : passQuery]);
  const passes = listPageItems(passQuery);
  const createAction = {
    label: t('passes.new'),
    onPress: () => navigation.navigate('NewPass'),
  };

  return (
    <ListScreen
      title={t('access.title')}
      subtitle={address}
      hasBackButton={false}
      headerAction={!kind && <IconButton icon="plus" {...createAction} />}
      leadingHeaderAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
      items={passes}
      paging={passQuery}
      renderItem={pass => <PassRow pass={pass} />}
    >
      <UnderlineTabs
        label={t('access.title')}
        tabs={sections.map(({ id, labelKey }) => ({
          value: id,
          label: t(labelKey),
        }))}
        selectedValue={section.id}
        onSelect={id =>
          navigation.dispatch(CommonActions.setParams({ section: id }))
        }
      />
      {kind ? (
        <DoorList kind={kind} query={doorQuery} />
      ) : (
        <QueryState
          query={passQuery}
          emptyState={{
            isEmpty: passes.length === 0,
            icon: 'badge-account-horizontal-outline',
            title: t('passes.emptyTitle'),
            message: t('passes.emptyMessage'),
            action: createAction,
          }}
        />
      )}
    </ListScreen>
  );
}
