import { Button, Group, Stack, Text, Timeline } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoHome, IoStorefront } from 'react-icons/io5';
import { Fact, Facts, Money, Phone, QueryView, UserText } from '../../components/index.js';
import { useOpen } from '../../hooks/index.js';
import { OrderActions } from './OrderActions.jsx';
import { OrderBadges } from './OrderBadges.jsx';
import { useOrder } from './useOrder.js';

const Lines = ({ text, name, phone }) => (
  <Stack gap={0} c="dimmed" align="flex-start">
    <UserText>{text}</UserText>
    <UserText>{name}</UserText>
    {phone && <Phone number={phone} />}
  </Stack>
);

export function OrderRoute({ order }) {
  const { t } = useTranslation('orders');
  const address = order.customerErasedAt ? t('customerErased') : order.dropAddress;
  return (
    <Timeline active={1} bulletSize={30} lineWidth={2} styles={{ itemTitle: { fontWeight: 700, lineHeight: 1.6 } }}>
      <Timeline.Item bullet={<IoStorefront />} lineVariant="dashed" title={<UserText>{order.storeName}</UserText>}>
        <Lines text={order.storeAddress} phone={order.storePhone} />
      </Timeline.Item>
      <Timeline.Item bullet={<IoHome />} title={<UserText>{address}</UserText>}>
        <Lines text={order.dropNote} name={order.customerName} phone={order.customerPhone} />
      </Timeline.Item>
    </Timeline>
  );
}

export function OrderMoney({ order, fields }) {
  const { t } = useTranslation('orders');
  return (
    <Facts>
      {fields.map((field) => (
        <Fact key={field} label={t(`fields.${field}`)}>
          {order[field] !== null && <Money egp={order[field]} />}
        </Fact>
      ))}
    </Facts>
  );
}

export const CASH_FIELDS = ['cashToStoreEgp', 'cashToCollectEgp', 'cashConfirmedEgp'];

/** An order in a narrow column, live and with its actions: for the side of a chat. Put it in a Panel. */
export function OrderSummary({ orderId }) {
  const { t } = useTranslation('orders');
  const open = useOpen();
  return (
    <QueryView query={useOrder(orderId)}>
      {(order) => (
        <Stack>
          <Group gap={6}>
            <Text fw={800} me="auto">
              <UserText>{order.externalId}</UserText>
            </Text>
            <OrderBadges order={order} />
          </Group>
          <OrderRoute order={order} />
          <OrderMoney order={order} fields={[...CASH_FIELDS, 'netEarningEgp']} />
          <Stack gap="xs">
            <Button color="neutral" onClick={() => open(`/orders/${orderId}`)}>
              {t('open')}
            </Button>
            <OrderActions order={order} />
          </Stack>
        </Stack>
      )}
    </QueryView>
  );
}
