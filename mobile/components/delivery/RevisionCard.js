import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { dropOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useClockTime } from '../../hooks/delivery/useOrderTimes.js';
import { Card, Column, DashedRule, Hint, Icon, Row, Text } from '../ui/index.js';

/** The changed details, most urgent first, each as `{ field, was, now }` in words. Items that stayed are left out. */
function useChanges(order) {
  const { money, phone, km, kg, quantity, ltr } = useFormat();
  const clockTime = useClockTime();
  const linesOf = (items) => items.map(({ name, qty }) => `${name} ${ltr(`×${quantity(qty)}`)}`);
  const wordings = {
    cashToCollectEgp: money,
    cashToStoreEgp: money,
    dropAddress: String,
    netEarningEgp: money,
    distanceKm: km,
    dropNote: String,
    customerPhone: phone,
    customerName: String,
    items: (items, others) =>
      linesOf(items)
        .filter((line) => !linesOf(others).includes(line))
        .join('\n'),
    weightKg: kg,
    readyAt: clockTime,
    deliverBy: clockTime,
  };

  return Object.entries(wordings).flatMap(([field, word]) => {
    if (!(field in order.changedFrom)) return [];
    const inWords = (value, other) => (value === null ? '' : word(value, other));
    const [was, now] = [
      inWords(order.changedFrom[field], order[field]),
      inWords(order[field], order.changedFrom[field]),
    ];
    return was === now ? [] : { field, was, now };
  });
}

function Change({ field, was, now }) {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const isMoney = field.endsWith('Egp');
  const words = {
    label: t(`revision.fields.${field}`),
    was: was || t('revision.none'),
    now: now || t('revision.none'),
  };
  return (
    <Column accessible role="listitem" aria-label={t('revision.spoken', words)} gap="xxs">
      <DashedRule style={styles.rule} />
      <Hint variant="tag">{words.label}</Hint>
      <Row gap="sm" align={isMoney ? 'center' : 'flex-start'}>
        <Text variant="small" color="quiet" style={styles.was}>
          {words.was}
        </Text>
        <Icon name="arrow-forward" size={18} color="accentIcon" />
        <Text variant={isMoney ? 'heading' : 'label'} style={styles.now}>
          {words.now}
        </Text>
      </Row>
    </Column>
  );
}

/** What has changed in the order since the captain last looked, old beside new. */
export function RevisionCard({ order }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const styles = useStyles();
  const changes = useChanges(order);
  const pinMovedKm = kmBetween(dropOf(order), dropOf({ ...order, ...order.changedFrom }));
  return (
    <Card role="alert" style={styles.card}>
      <Row gap="sm">
        <Icon name="create" color="accentIcon" />
        <Text role="heading" aria-level={2} variant="heading">
          {t('revision.title')}
        </Text>
      </Row>
      {pinMovedKm > 0 && (
        <Text variant="small">{t('revision.pin', { distance: format.km(Math.max(0.1, pinMovedKm)) })}</Text>
      )}
      {changes.length > 0 && (
        <Column role="list" gap="sm">
          {changes.map((change) => (
            <Change key={change.field} {...change} />
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: space.sm, borderWidth: 2, borderColor: colors.accent },
  rule: { marginBottom: space.xs },
  was: { flex: 1, textDecorationLine: 'line-through' },
  now: { flex: 1 },
}));
