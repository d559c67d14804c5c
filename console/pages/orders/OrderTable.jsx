import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoCubeOutline } from 'react-icons/io5';
import { CaptainLink, Money, PagedTable, UserText, When } from '../../components/index.js';
import { useOpen, usePagedQuery } from '../../hooks/index.js';
import { OrderBadges } from './OrderBadges.jsx';

export const OrderName = ({ storeName, externalId }) => (
  <>
    <Text size="sm" fw={700}>
      <UserText>{storeName}</UserText>
    </Text>
    <Text size="xs" c="dimmed">
      <UserText>{externalId}</UserText>
    </Text>
  </>
);

const badgesOf = (order) => (
  <Group gap={4}>
    <OrderBadges order={order} />
  </Group>
);
const captainOf = ({ captainId, captainName }) => captainId && <CaptainLink id={captainId} name={captainName} />;

export function OrderTable({ query, empty }) {
  const { t } = useTranslation('orders');
  const open = useOpen();
  return (
    <PagedTable
      query={usePagedQuery('opsListOrders', { query }, { refreshOn: ['order_changed'] })}
      empty={empty || { icon: IoCubeOutline, title: t('empty.title'), text: t('empty.text') }}
      onOpen={({ id }) => open(`/orders/${id}`)}
      columns={[
        { accessor: 'storeName', title: t('order'), render: OrderName },
        { accessor: 'status', title: t('status'), render: badgesOf },
        { accessor: 'captainId', title: t('captain'), render: captainOf, hidden: Boolean(query.captainId) },
        {
          accessor: 'cash',
          title: t('fields.cashToCollectEgp'),
          render: (row) => <Money egp={row.cashToCollectEgp} />,
        },
        { accessor: 'createdAt', title: t('time'), render: ({ createdAt }) => <When at={createdAt} /> },
      ]}
    />
  );
}
