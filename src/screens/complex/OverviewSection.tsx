import type { Page } from '@domivo/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import type { QueryResult } from '../../services/queryResult';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

interface OverviewSectionProps<Item> {
  title: string;
  emptyMessage: string;
  query: QueryResult;
  page: Page<Item> | undefined;
  renderItem(item: Item): ReactNode;
  /** Offered when the list has a further page. */
  onShowAll?(): void;
}

/** The first page of a list. */
export function OverviewSection<Item extends { id: string }>({
  title,
  emptyMessage,
  query,
  page,
  renderItem,
  onShowAll,
}: OverviewSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Row style={styles.header}>
        <SectionTitle title={title} />
        {page?.nextCursor ? (
          <Touchable
            aria-label={`${t('complex.showAll')}: ${title}`}
            style={styles.link}
            onPress={onShowAll}
          >
            <AppText variant="label" color="primary">
              {t('complex.showAll')}
            </AppText>
          </Touchable>
        ) : null}
      </Row>
      <QueryState query={query} hasStaleNotice={false}>
        {() =>
          page?.items.length ? (
            page.items.map(item => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))
          ) : (
            <AppText color="muted">{emptyMessage}</AppText>
          )
        }
      </QueryState>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    marginVertical: -SPACING.md,
  },
});
