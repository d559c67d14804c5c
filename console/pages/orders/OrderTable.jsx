import { Group, Text } from '@mantine/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCubeOutline } from 'react-icons/io5';
import { CaptainLink, LoadingState, Money, PagedTable, UserText, When } from '../../components/index.js';
import { useAreas, useFormat, useOpen, usePagedQuery } from '../../hooks/index.js';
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

function CancelReason({ reason }) {
  const words = useFormat().reason(reason);
  return (
    <Text size="sm" maw={200} lineClamp={2} title={words}>
      <UserText>{words}</UserText>
    </Text>
  );
}

export function OrderTable({ query, empty }) {
  const { t } = useTranslation('orders');
  const { areaName } = useAreas();
  const open = useOpen();
  // A search is run once, not again each time that an order changes.
  const orders = usePagedQuery('opsListOrders', { query }, { refreshOn: ['order_changed'], live: !query.q });

  // One request looks through only so many orders. Until something is found, the search goes on to older ones.
  const { items, hasNextPage, isFetching, error, fetchNextPage } = orders;
  const isStillLooking = !items.length && hasNextPage && !error;
  useEffect(() => {
    if (isStillLooking && !isFetching) fetchNextPage();
  }, [isStillLooking, isFetching, fetchNextPage]);
  if (isStillLooking) return <LoadingState />;

  return (
    <PagedTable
      query={orders}
      empty={empty || { icon: IoCubeOutline, title: t('empty.title'), text: t('empty.text') }}
      onOpen={({ id }) => open(`/orders/${id}`)}
      columns={[
        { accessor: 'storeName', title: t('order'), render: OrderName, cellsStyle: () => ({ minWidth: 190 }) },
        { accessor: 'areaId', title: t('area'), render: ({ areaId }) => areaName(areaId) },
        { accessor: 'status', title: t('status'), render: badgesOf },
        {
          accessor: 'cancelReason',
          title: t('whyCancelled'),
          render: ({ cancelReason }) => cancelReason && <CancelReason reason={cancelReason} />,
          hidden: !items.some(({ cancelReason }) => cancelReason),
        },
        {
          accessor: 'captainId',
          title: t('captain'),
          render: captainOf,
          cellsStyle: () => ({ minWidth: 130 }),
          hidden: Boolean(query.captainId),
        },
        {
          accessor: 'cash',
          title: t('fields.cashToCollectEgp'),
          render: (row) => <Money egp={row.cashToCollectEgp} />,
        },
        { accessor: 'createdAt', title: t('time'), noWrap: true, render: ({ createdAt }) => <When at={createdAt} /> },
      ]}
    />
  );
}
