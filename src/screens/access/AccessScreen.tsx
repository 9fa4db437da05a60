import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { Screen } from '../../components/screen/Screen';
import type { Refresh } from '../../components/screen/useScrollProps';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import type { TabParamList } from '../../navigation/routes';
import { api, type ApiTag } from '../../services/api';
import { useAppDispatch } from '../../store/hooks';
import { ACCESS_SECTIONS, useAccessSections } from './sections';

/** Refetches the open queries that provide `tag`. */
function useTagRefresh(tag: ApiTag): Refresh {
  const dispatch = useAppDispatch();
  function refetchQueries(): Promise<unknown> {
    dispatch(api.util.invalidateTags([tag]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }
  return useRefresh([{ refetch: refetchQueries }]);
}

export function AccessScreen(): ReactNode {
  const { t } = useTranslation();
  const { address } = useContract();
  const navigation =
    useNavigation<BottomTabNavigationProp<TabParamList, 'Access'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Access'>>();
  const sections = useAccessSections();
  const section =
    sections.find(({ id }) => id === params?.section) ??
    sections[0] ??
    ACCESS_SECTIONS[0];
  const refresh = useTagRefresh(section.tag);

  return (
    <Screen
      title={t('access.title')}
      subtitle={address}
      hasBackButton={false}
      headerAction={section.headerAction && <section.headerAction />}
      leadingHeaderAction={<RefreshButton refresh={refresh} />}
      refresh={refresh}
    >
      <UnderlineTabs
        label={t('access.title')}
        tabs={sections.map(({ id, labelKey }) => ({
          value: id,
          label: t(labelKey),
        }))}
        selectedValue={section.id}
        onSelect={id => navigation.setParams({ section: id })}
      />
      <section.component />
    </Screen>
  );
}
