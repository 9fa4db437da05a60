import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { getVisibleData, type QueryResult } from '../services/queryResult';
import { Spinner } from './Spinner';
import { StaleNotice } from './StaleNotice';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Shown in place of `children` when `isEmpty` is true. */
  emptyState?: StateMessageProps & { isEmpty: boolean };
  /** False when the screen has one StaleNotice for several queries. */
  hasStaleNotice?: boolean;
  children?(data: Data): ReactNode;
}

/** Renders a query's loading, error, empty, stale or loaded state. */
export function QueryState<Data>({
  query,
  emptyState,
  hasStaleNotice = true,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const data = getVisibleData(query);

  if (data !== undefined) {
    return (
      <>
        {hasStaleNotice && <StaleNotice queries={[query]} />}
        {emptyState?.isEmpty ? (
          <StateMessage {...emptyState} />
        ) : (
          children?.(data)
        )}
      </>
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <StateMessage
        icon="cloud-alert-outline"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, minHeight: 180, justifyContent: 'center' },
});
