import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ScrollViewProps, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Button } from '../Button';
import { Column } from '../Layout';
import { PageTitle } from './PageTitle';
import type { ScreenProps } from './Screen';
import { ScreenFrame } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

/** The part of an infinite query's result that paging needs. */
interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
}

export type ListProps = ScrollViewProps & { ref?: Ref<FlatList> };

interface ListScreenProps<Item> extends ScreenProps {
  items: Item[];
  paging?: Paging;
  /** Follows the last item of the last page. */
  listFooter?: ReactElement;
  listProps?: ListProps;
  renderItem(item: Item): ReactElement;
}

/** A Screen whose sections are followed by a virtualized list. */
export function ListScreen<Item extends { id: string }>({
  items,
  paging,
  listFooter,
  listProps,
  renderItem,
  title,
  subtitle,
  refresh,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const scrollProps = useScrollProps({
    gap: SPACING.md,
    hasFooter: Boolean(frameProps.footer),
    refresh,
  });
  // Centres an empty or error state, as Screen does.
  const headerStyle = items.length === 0 ? styles.fullHeight : undefined;

  function handleEndReached(): void {
    // After an error only the button retries, so that failures cannot loop.
    if (paging?.hasNextPage && !paging.isFetching && !paging.isError) {
      paging.fetchNextPage();
    }
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        {...listProps}
        data={items}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={handleEndReached}
        ListHeaderComponentStyle={headerStyle}
        ListHeaderComponent={
          <Column gap="xl" style={headerStyle}>
            <PageTitle title={title} subtitle={subtitle} />
            {children}
          </Column>
        }
        ListFooterComponent={
          paging?.hasNextPage ? (
            <Button
              label={t('common.showMore')}
              variant="text"
              isLoading={paging.isFetching}
              onPress={paging.fetchNextPage}
            />
          ) : (
            listFooter
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flexGrow: 1 },
});
