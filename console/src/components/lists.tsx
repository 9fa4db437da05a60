import type { StaffResourceName } from '@domivo/domain';
import InboxIcon from '@mui/icons-material/InboxOutlined';
import { Stack, TableContainer, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import {
  CanAccess,
  CreateButton,
  DataTable,
  type DataTableProps,
  InfiniteList,
  type InfiniteListProps,
  ListContextProvider,
  ReferenceManyField,
  SearchInput,
  TopToolbar,
  useListContext,
  useResourceDefinition,
  useTranslate,
} from 'react-admin';
import { LoadFailure } from './LoadFailure';
import { SectionCard } from './SectionCard';

const PAGE_SIZE = 50;
const RELATED_ROW_COUNT = 10;

export const Column = DataTable.Col;

export const SEARCH_FILTER = <SearchInput key="q" source="q" alwaysOn />;

type TableProps = Pick<
  DataTableProps,
  'children' | 'rowClick' | 'expand' | 'isRowExpandable'
>;

function EmptyList(): ReactNode {
  const translate = useTranslate();
  const isFiltered =
    Object.keys(useListContext().filterValues ?? {}).length > 0;
  return (
    <Stack sx={{ alignItems: 'center', gap: 1, p: 4, color: 'text.secondary' }}>
      <InboxIcon fontSize="large" />
      <Typography align="center">
        {translate(isFiltered ? 'console.noMatches' : 'console.emptyList')}
      </Typography>
    </Stack>
  );
}

/** The rows of the enclosing list, with its empty and error states. */
export function RecordTable(props: TableProps): ReactNode {
  const list = useListContext();
  if (list.error) {
    return <LoadFailure {...list} />;
  }
  // The server fixes each list's order. Without setSort, headers are plain text.
  const unsortedList = { ...list, setSort: undefined as never };
  return (
    <ListContextProvider value={unsortedList}>
      <TableContainer tabIndex={0}>
        <DataTable bulkActionButtons={false} empty={<EmptyList />} {...props} />
      </TableContainer>
    </ListContextProvider>
  );
}

/** A resource's list, which loads further pages on scroll. Children are Columns. */
export function ListPage({
  children,
  rowClick,
  expand,
  isRowExpandable,
  actions,
  ...listProps
}: TableProps &
  Omit<InfiniteListProps, 'actions'> & { actions?: ReactNode }): ReactNode {
  const { hasCreate } = useResourceDefinition();
  return (
    <InfiniteList
      perPage={PAGE_SIZE}
      empty={false}
      // A stored search would show its text to the browser's next user.
      storeKey={false}
      actions={
        <TopToolbar>
          {actions}
          {hasCreate && <CreateButton variant="contained" size="medium" />}
        </TopToolbar>
      }
      sx={{ '& .RaList-content': { mt: 1 } }}
      {...listProps}
    >
      <RecordTable
        rowClick={rowClick}
        expand={expand}
        isRowExpandable={isRowExpandable}
      >
        {children}
      </RecordTable>
    </InfiniteList>
  );
}

/** A card with the first rows of `reference` whose `target` is the record's id. */
export function RelatedList({
  title,
  reference,
  target,
  ...tableProps
}: TableProps & {
  title: string;
  reference: StaffResourceName;
  target: string;
}): ReactNode {
  return (
    <CanAccess resource={reference} action="list">
      <SectionCard title={title}>
        <ReferenceManyField
          reference={reference}
          target={target}
          perPage={RELATED_ROW_COUNT}
        >
          <RecordTable {...tableProps} />
        </ReferenceManyField>
      </SectionCard>
    </CanAccess>
  );
}
