import { instructionOf, isBoundForCustomer, stageOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useOrderTimes } from '../../hooks/delivery/useOrderTimes.js';
import { EntryPill } from '../outbox/EntryPill.js';
import { Card, Column, Hint, Row, Text } from '../ui/index.js';
import { CashDue } from './CashDue.js';

/** The name of the captain's one task among the words. */
export const taskOf = (order) => (instructionOf(order) === 'hold' ? 'hold' : stageOf(order));

/** What the store asks for, large enough to show across its counter. */
function CounterTicket({ order: { externalId, customerName } }) {
  const styles = useStyles();
  const { length } = externalId;
  return (
    <Column style={styles.ticket}>
      <Text
        selectable
        ltr
        align="center"
        variant={length > 12 ? 'heading' : 'display'}
        style={length <= 8 && styles.huge}
      >
        {externalId}
      </Text>
      <Hint selectable align="center" variant="headline" color="text" numberOfLines={2}>
        {customerName}
      </Hint>
    </Column>
  );
}

function Place({ order, dense }) {
  const words = { selectable: true, variant: dense ? 'small' : 'body', numberOfLines: dense ? 4 : undefined };
  if (isBoundForCustomer(order)) return <Text {...words}>{order.dropAddress}</Text>;
  return (
    <>
      <Text {...words}>{order.storeName}</Text>
      <Hint selectable>{order.storeAddress}</Hint>
    </>
  );
}

/**
 * What to do now, where, and with how much cash. `entryState` is that of the oldest step still on the phone. `dense` is
 * for a short screen, and the children go above the cash.
 */
export function TaskCard({ order, entryState, dense, children }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const styles = useStyles();
  const { ready, promised } = useOrderTimes(order);
  const task = taskOf(order);
  const number = t('orderNumber', { number: format.ltr(order.externalId) });
  const meta = task === 'at_store' ? order.storeName : (isBoundForCustomer(order) && order.customerName) || number;

  return (
    <Card style={dense && styles.dense}>
      <Column gap="xxs">
        <Row gap="sm" style={styles.meta}>
          <Text variant="tag" color="quiet" numberOfLines={1} style={styles.grow}>
            {meta}
          </Text>
          {entryState && <EntryPill state={entryState} />}
        </Row>
        <Row wrap justify="space-between" style={styles.heading}>
          <Text role="heading" aria-live="polite" variant="heading">
            {t(`task.${task}`)}
          </Text>
          <Hint variant="label" color="accentText">
            {{ accepted: ready, picked_up: promised }[task]}
          </Hint>
        </Row>
        {task === 'at_store' ? <CounterTicket order={order} /> : <Place order={order} dense={dense} />}
      </Column>
      {children}
      {task !== 'no_answer_wait' && <CashDue order={order} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  dense: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  grow: { flex: 1 },
  // The row is always as tall as its pill, so that nothing moves when the pill appears or goes.
  meta: { minHeight: 28, marginVertical: -space.xs },
  heading: { rowGap: 0, columnGap: space.sm },
  ticket: { gap: 0, marginTop: space.xs, padding: space.xs, borderRadius: radius.panel, backgroundColor: colors.fill },
  huge: { fontSize: 44, lineHeight: 54 },
}));
