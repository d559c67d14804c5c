import { isBeforePickup, isBoundForCustomer } from '@sekka/core/rules/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { EntryPill } from '../outbox/EntryPill.js';
import { Card, Column, DashedRule, Icon, Row, Text, TotalRow } from '../ui/index.js';

function cashAt(order) {
  if (isBoundForCustomer(order)) return { kind: 'collect', egp: order.cashToCollectEgp };
  return { kind: isBeforePickup(order) ? 'pay' : 'refund', egp: order.cashToStoreEgp };
}

/** The cash that changes hands at the next stop. */
export function CashDue({ order }) {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const { kind, egp } = cashAt(order);
  if (egp > 0) return <TotalRow label={t(`cash.${kind}`)} egp={egp} />;
  return (
    <Column>
      <DashedRule />
      <Row gap="sm">
        <Icon name="checkmark-circle" color="success" />
        <Text variant="strong" style={styles.grow}>
          {t(`noCash.${kind}`)}
        </Text>
      </Row>
    </Column>
  );
}

/** What to do now, where, and with how much cash. `entryState` is that of the oldest step still on the phone. */
export function TaskCard({ order, entryState }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const styles = useStyles();
  const toCustomer = isBoundForCustomer(order);
  return (
    <Card>
      <Column gap="xxs">
        <Row gap="sm" style={styles.meta}>
          <Text variant="tag" color="quiet" style={styles.grow}>
            {t('orderNumber', { number: format.ltr(order.externalId) })}
          </Text>
          {entryState && <EntryPill state={entryState} />}
        </Row>
        <Text role="heading" aria-live="polite" variant="heading">
          {t(`task.${order.status}`)}
        </Text>
        <Text selectable>{toCustomer ? order.dropAddress : order.storeName}</Text>
        {!toCustomer && Boolean(order.storeAddress) && (
          <Text selectable variant="small" color="quiet">
            {order.storeAddress}
          </Text>
        )}
      </Column>
      {toCustomer && Boolean(order.dropNote) && (
        <Row align="stretch" style={styles.note}>
          <View style={styles.bar} />
          <Column grow gap="xxs">
            <Text variant="tag" color="accentText">
              {t('dropNote')}
            </Text>
            <Text variant="small">{order.dropNote}</Text>
          </Column>
        </Row>
      )}
      <CashDue order={order} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  grow: { flex: 1 },
  // As tall as its pill, so that nothing moves when that comes and goes.
  meta: { minHeight: 28, marginTop: -space.xs },
  note: { padding: space.md, borderRadius: radius.panel, backgroundColor: colors.accentWash },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.accent },
}));
