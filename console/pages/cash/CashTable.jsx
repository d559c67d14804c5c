import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoCashOutline } from 'react-icons/io5';
import { CaptainLink, Money, PagedTable, UserText, When } from '../../components/index.js';
import { useOpen, usePagedQuery, useStaff } from '../../hooks/index.js';
import { OrderName } from '../orders/OrderTable.jsx';
import { CashDecision } from './CashDecision.jsx';

const accountOf = ({ captainId, captainName, note, createdAt }) => (
  <>
    <CaptainLink id={captainId} name={captainName} />
    <Text size="sm">
      <UserText>{note}</UserText>
    </Text>
    <Text size="xs" c="dimmed">
      <When at={createdAt} />
    </Text>
  </>
);

export function CashTable({ query }) {
  const { t } = useTranslation('cash');
  const open = useOpen();
  const amount = (accessor) => ({ accessor, title: t(accessor), render: (row) => <Money egp={row[accessor]} /> });
  return (
    <PagedTable
      query={usePagedQuery('opsListCashDifferences', { query }, { refreshOn: ['order_changed'] })}
      empty={{ icon: IoCashOutline, title: t('empty.title'), text: t('empty.text') }}
      onOpen={useStaff().can('opsGetOrder') && (({ id }) => open(`/orders/${id}`))}
      columns={[
        { accessor: 'storeName', title: t('order'), render: OrderName },
        { accessor: 'note', title: t('account'), render: accountOf },
        ...['expectedEgp', 'confirmedEgp', 'shortfallEgp'].map(amount),
        { accessor: 'status', title: t('decision'), render: (row) => <CashDecision difference={row} /> },
      ]}
    />
  );
}
