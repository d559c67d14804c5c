import { Button, Group, ScrollArea, SegmentedControl, Text } from '@mantine/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBicycle, IoCubeOutline, IoStorefront, IoTime } from 'react-icons/io5';
import { Ago, EmptyState, ListRow, Panel, StatusBadge, UserText } from '../../components/index.js';
import { useAreas, useFormat, useOpen, useUrlParam } from '../../hooks/index.js';
import { OrderBadges } from '../orders/OrderBadges.jsx';
import classes from './board.module.css';
import { captainIcon, captainTone, orderTone } from './looks.js';

/** The badges stand side by side, so that ten rows fit on a small laptop. */
const BoardRow = ({ children, ...props }) => (
  <ListRow py={{ base: 8, sm: 2 }} px={6} {...props}>
    <Group gap={4} justify="flex-end" maw={250}>
      {children}
    </Group>
  </ListRow>
);

function OrderRow({ record: order, areaName, ...props }) {
  const { t } = useTranslation('board');
  const { time } = useFormat();
  const { storeName, captainName, externalId, statusAt, deliverBy, lateness, stuckAt } = order;
  const meta = (
    <>
      {areaName && `${areaName} · `}
      <UserText>{captainName ?? externalId}</UserText> · <Ago at={statusAt} />
      {deliverBy && ` · ${t('promised', { time: time(deliverBy) })}`}
    </>
  );
  return (
    <BoardRow
      icon={IoStorefront}
      tone={orderTone(order)}
      title={<UserText>{storeName}</UserText>}
      meta={meta}
      {...props}
    >
      <OrderBadges order={order} />
      {lateness && !stuckAt && (
        <StatusBadge tone={lateness === 'late' ? 'danger' : 'warning'}>{t(`lateness.${lateness}`)}</StatusBadge>
      )}
    </BoardRow>
  );
}

function ScheduledRow({ record: { storeName, externalId, readyAt }, areaName, ...props }) {
  const { t } = useTranslation('board');
  const meta = (
    <>
      {areaName && `${areaName} · `}
      <UserText>{externalId}</UserText>
    </>
  );
  return (
    <BoardRow icon={IoTime} tone="info" title={<UserText>{storeName}</UserText>} meta={meta} {...props}>
      <StatusBadge tone="info">{t('ready', { time: useFormat().dateTime(readyAt) })}</StatusBadge>
    </BoardRow>
  );
}

function CaptainRow({ record: captain, areaName, ...props }) {
  const { t } = useTranslation('board');
  const { name, vehicleType, availability, checkedIn, emergency, silent, mocked } = captain;
  const meta = [areaName, t(`vehicle.${vehicleType}`), checkedIn && t('checkedIn')].filter(Boolean).join(' · ');
  return (
    <BoardRow
      icon={captainIcon(captain)}
      tone={captainTone(captain)}
      title={<UserText>{name}</UserText>}
      meta={meta}
      {...props}
    >
      <StatusBadge kind="availability" value={availability} />
      {emergency && <StatusBadge tone="danger">{t('orders:flags.emergency')}</StatusBadge>}
      {mocked && <StatusBadge tone="warning">{t('mocked')}</StatusBadge>}
      {silent && <StatusBadge>{t('silent')}</StatusBadge>}
    </BoardRow>
  );
}

const ROWS_AT_A_TIME = 100;
const LISTS = {
  orders: { Row: OrderRow, icon: IoCubeOutline, countIn: ({ searching, active }) => searching + active },
  scheduled: { Row: ScheduledRow, icon: IoTime, countIn: ({ scheduled }) => scheduled },
  captains: {
    Row: CaptainRow,
    icon: IoBicycle,
    countIn: ({ online, onBreak, onDelivery }) => online + onBreak + onDelivery,
  },
};

/** `onPoint(id)` tells the map which row is under the pointer or has the focus. */
export const BoardLists = memo(function BoardLists({ board, onPoint }) {
  const { t } = useTranslation('board');
  const open = useOpen();
  const { areaName } = useAreas();
  const [chosen, choose] = useUrlParam('list', 'orders');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const list = chosen in LISTS ? chosen : 'orders';
  const { Row, icon, countIn } = LISTS[list];
  const [listed, all] = [board[list].length, countIn(board.counts)];
  const tabs = Object.keys(LISTS).map((value) => ({
    value,
    label: t(`${value}.tab`, { number: LISTS[value].countIn(board.counts) }),
  }));

  return (
    <Panel p="sm" gap="xs" className={classes.lists}>
      <SegmentedControl flex="none" aria-label={t('show')} data={tabs} value={list} onChange={choose} />
      <ScrollArea
        flex="1 1 auto"
        scrollbars="y"
        type="auto"
        offsetScrollbars="present"
        onMouseLeave={() => onPoint(null)}
      >
        {board[list].slice(0, shown).map((record) => (
          <Row
            key={record.id}
            record={record}
            areaName={!board.areaId && areaName(record.areaId)}
            onClick={() => open(`/${list === 'captains' ? list : 'orders'}/${record.id}`)}
            onMouseEnter={() => onPoint(record.id)}
            onFocus={() => onPoint(record.id)}
          />
        ))}
        {listed > shown && (
          <Button variant="default" fullWidth onClick={() => setShown(shown + ROWS_AT_A_TIME)}>
            {t('more')}
          </Button>
        )}
        {listed <= shown && listed < all && (
          <Text size="xs" c="dimmed" ta="center" p="xs">
            {t('cutShort', { listed, all })}
          </Text>
        )}
        {!listed && <EmptyState icon={icon} title={t(`${list}.none`)} text={t(`${list}.noneText`)} />}
      </ScrollArea>
    </Panel>
  );
});
