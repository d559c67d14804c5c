import { instructionOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, DashedRule, Icon, Money, Row, Text } from '../ui/index.js';

const KINDS = { picked_up: 'pay', delivered: 'collect', returned: 'refund' };
const CASH_STEPS = { pick_up: 'picked_up', deliver: 'delivered', take_back: 'returned' };

/** The cash that changes hands at the step to `status`, and its `kind` among the words. */
export const cashAt = (order, status) => ({
  kind: KINDS[status],
  egp: status === 'delivered' ? order.cashToCollectEgp : order.cashToStoreEgp,
});

/** The cash that changes hands at the next stop. */
export function CashDue({ order }) {
  const { t } = useTranslation('delivery');
  const status = CASH_STEPS[instructionOf(order)];
  if (!status) return null;
  const { kind, egp } = cashAt(order, status);
  // Smaller type keeps 12,480.50 on its label's line on a small phone.
  const isLong = egp >= 1000 && !Number.isInteger(egp);
  return (
    <Column gap="sm">
      <DashedRule />
      {egp > 0 ? (
        <Row wrap gap="xs" justify="space-between">
          <Text variant={isLong ? 'label' : 'strong'}>{t(`cash.${kind}`)}</Text>
          <Money variant={isLong ? 'heading' : 'headline'} egp={egp} />
        </Row>
      ) : (
        <Row gap="sm">
          <Icon name="checkmark-circle" color="success" />
          <Text variant="strong" style={styles.grow}>
            {t(`noCash.${kind}`)}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
