import { Button, ScrollArea, SegmentedControl } from '@mantine/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBicycle, IoCubeOutline, IoStorefront } from 'react-icons/io5';
import { Ago, EmptyState, ListRow, Panel, StatusBadge, UserText } from '../../components/index.js';
import { useOpen, useUrlParam } from '../../hooks/index.js';
import { OrderBadges } from '../orders/OrderBadges.jsx';
import { captainIcon, captainTone, orderTone } from './looks.js';

function OrderRow({ record: order, ...props }) {
  const meta = (
    <>
      <UserText>{order.captainName ?? order.externalId}</UserText> · <Ago at={order.statusAt} />
    </>
  );
  return (
    <ListRow
      icon={IoStorefront}
      tone={orderTone(order)}
      title={<UserText>{order.storeName}</UserText>}
      meta={meta}
      {...props}
    >
      <OrderBadges order={order} />
    </ListRow>
  );
}

function CaptainRow({ record: captain, ...props }) {
  const { t } = useTranslation('board');
  const { name, vehicleType, availability, checkedIn, emergency, silent } = captain;
  const meta = [t(`vehicle.${vehicleType}`), checkedIn && t('checkedIn')].filter(Boolean).join(' · ');
  return (
    <ListRow
      icon={captainIcon(captain)}
      tone={captainTone(captain)}
      title={<UserText>{name}</UserText>}
      meta={meta}
      {...props}
    >
      <StatusBadge kind="availability" value={availability} />
      {emergency && <StatusBadge tone="danger">{t('orders:flags.emergency')}</StatusBadge>}
      {silent && <StatusBadge>{t('silent')}</StatusBadge>}
    </ListRow>
  );
}

const ROWS_AT_A_TIME = 100;
const LISTS = { orders: { Row: OrderRow, icon: IoCubeOutline }, captains: { Row: CaptainRow, icon: IoBicycle } };

/** `onPoint(id)` tells the map which row is under the pointer or has the focus. */
export const BoardLists = memo(function BoardLists({ board, onPoint }) {
  const { t } = useTranslation('board');
  const open = useOpen();
  const [chosen, choose] = useUrlParam('list', 'orders');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const list = chosen in LISTS ? chosen : 'orders';
  const { Row, icon } = LISTS[list];
  const tabs = Object.keys(LISTS).map((value) => ({
    value,
    label: t(`${value}.tab`, { number: board[value].length }),
  }));

  return (
    <Panel p="sm" gap="xs" h="100%">
      <SegmentedControl aria-label={t('show')} data={tabs} value={list} onChange={choose} />
      <ScrollArea.Autosize mah={440} type="auto" onMouseLeave={() => onPoint(null)}>
        {board[list].slice(0, shown).map((record) => (
          <Row
            key={record.id}
            record={record}
            onClick={() => open(`/${list}/${record.id}`)}
            onMouseEnter={() => onPoint(record.id)}
            onFocus={() => onPoint(record.id)}
          />
        ))}
        {board[list].length > shown && (
          <Button variant="default" fullWidth onClick={() => setShown(shown + ROWS_AT_A_TIME)}>
            {t('more')}
          </Button>
        )}
        {!board[list].length && <EmptyState icon={icon} title={t(`${list}.none`)} text={t(`${list}.noneText`)} />}
      </ScrollArea.Autosize>
    </Panel>
  );
});
