import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/form/SearchField';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { ListScreen } from '../../components/screen/ListScreen';
import { RefreshButton } from '../../components/screen/RefreshButton';
import { SectionTitle } from '../../components/SectionTitle';
import { Spinner } from '../../components/Spinner';
import { StateMessage } from '../../components/StateMessage';
import { useContract } from '../../hooks/useAccount';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRefresh } from '../../hooks/useRefresh';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetChannelsQuery } from '../../services/endpoints/tvApi';
import { getVisibleData } from '../../services/queryResult';
import { ChannelTile } from './ChannelTile';
import { DeviceTimeZone } from './DeviceTimeZone';
import { ProgrammeResult } from './ProgrammeResult';
import { GUIDE_CLOCK_INTERVAL_MS } from './programmeTiming';
import { TvServiceNotice } from './TvServiceNotice';
import { useTvSearch } from './useTvSearch';

const LINEUP_MAX_AGE_SECONDS = 300;

interface ListRow {
  id: string;
  render(): ReactElement;
}

export function TvScreen(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const contractId = useContract().id;
  const query = useGetChannelsQuery(contractId);
  // A second subscription keeps the programmes current while the tab is visible.
  useGetChannelsQuery(contractId, {
    skip: !useIsFocused(),
    refetchOnMountOrArgChange: LINEUP_MAX_AGE_SECONDS,
    pollingInterval: LINEUP_MAX_AGE_SECONDS * 1000,
  });
  const refresh = useRefresh([query]);
  const allChannels = getVisibleData(query)?.items;
  const [searchText, setSearchText] = useState('');
  const search = useTvSearch(allChannels, searchText);
  const nowMs = useServerTime(GUIDE_CLOCK_INTERVAL_MS);
  const columnCount = useIsLargeText() ? 1 : 2;

  const rows: ListRow[] = [];
  for (let index = 0; index < search.channels.length; index += columnCount) {
    rows.push({
      id: `channels-${index}`,
      render: () => (
        <Grid columnCount={columnCount} gap="md">
          {search.channels.slice(index, index + columnCount).map(channel => (
            <ChannelTile key={channel.id} channel={channel} nowMs={nowMs} />
          ))}
        </Grid>
      ),
    });
  }
  if (search.programmes.length > 0) {
    rows.push({
      id: 'programmes',
      render: () => <SectionTitle title={t('tv.programmes')} />,
    });
  }
  for (const programme of search.programmes) {
    const channel = allChannels?.find(({ id }) => id === programme.channelId);
    if (channel) {
      rows.push({
        id: channel.id + programme.startsAt,
        render: () => (
          <ProgrammeResult
            programme={programme}
            channel={channel}
            nowMs={nowMs}
          />
        ),
      });
    }
  }

  function renderSearchStatus(): ReactNode {
    if (search.error) {
      return (
        <Notice
          tone="warning"
          title={t('tv.searchFailed')}
          message={getErrorMessage(search.error)}
        />
      );
    }
    if (rows.length > 0) {
      return null;
    }
    return search.isPending ? (
      <Spinner size="large" />
    ) : (
      <StateMessage
        icon="magnify"
        title={t('tv.noMatchesTitle')}
        message={t('tv.noMatchesMessage')}
        action={{ label: t('tv.showAll'), onPress: () => setSearchText('') }}
      />
    );
  }

  return (
    <DeviceTimeZone>
      <ListScreen
        title={t('tv.title')}
        subtitle={t('tv.subtitle')}
        hasBackButton={false}
        leadingHeaderAction={<RefreshButton refresh={refresh} />}
        refresh={refresh}
        items={rows}
        renderItem={row => row.render()}
      >
        <QueryState
          query={query}
          emptyState={{
            isEmpty: allChannels?.length === 0,
            icon: 'television-off',
            title: t('tv.emptyTitle'),
            message: t('tv.emptyMessage'),
            action: { label: t('common.refresh'), onPress: query.refetch },
          }}
        >
          {({ serviceStatus }) => (
            <>
              <TvServiceNotice status={serviceStatus} />
              <SearchField
                label={t('tv.search')}
                value={searchText}
                onChange={setSearchText}
              />
              {renderSearchStatus()}
            </>
          )}
        </QueryState>
      </ListScreen>
    </DeviceTimeZone>
  );
}
