import { Stack } from '@mantine/core';
import { DataTable } from 'mantine-datatable';
import { EmptyState, LoadMore, QueryView } from './States.jsx';

const isControl = ({ target, currentTarget }) =>
  !currentTarget.contains(target) || target.closest('a, button, input, label');

/**
 * The rows of a `usePagedQuery`, or of any query whose reply has `items`. `columns` and the remaining props are
 * mantine-datatable's, `empty` holds the props of an EmptyState, and `onOpen(row)` answers a click or Enter on a row.
 */
export function PagedTable({ query, empty, onOpen, ...props }) {
  const rows = query.items ?? query.data?.items;
  const opening = onOpen && {
    highlightOnHover: true,
    onRowClick: ({ record, event }) => isControl(event) || onOpen(record),
    customRowAttributes: (record) => ({
      tabIndex: 0,
      onKeyUp: (event) => event.key === 'Enter' && !isControl(event) && onOpen(record),
    }),
  };
  const table = () => (
    <Stack opacity={query.isPlaceholderData ? 0.6 : 1}>
      <DataTable
        records={rows}
        verticalSpacing={8}
        scrollAreaProps={{ type: 'auto', viewportProps: { tabIndex: 0 } }}
        emptyState={<span />}
        {...opening}
        {...props}
      />
      <LoadMore query={query} />
    </Stack>
  );
  return <QueryView query={query}>{() => (rows.length ? table() : <EmptyState {...empty} />)}</QueryView>;
}
