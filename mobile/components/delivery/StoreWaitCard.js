import { storeWaitStart, waitPayEgp } from '@sekka/core/rules/orders/storeWait.js';
import { MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useClockTime, useOrderTimes } from '../../hooks/delivery/useOrderTimes.js';
import { useSave } from '../../hooks/outbox/useSave.js';
import { useConfig } from '../../hooks/useAppData.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { Button, Card, Column, Hint, Pill, Row, Text, ValueRow } from '../ui/index.js';

function Clock({ since }) {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const start = Date.parse(since);
  const seconds = useServerTime((now) => Math.floor((now - start) / SECOND), start);
  const time = useFormat().countdown(seconds * SECOND);
  return (
    <Column accessible role="timer" aria-label={t('storeWait.spoken', { time })} style={styles.clock}>
      <Hint variant="tag">{t('storeWait.title')}</Hint>
      <Text tabular variant="heading">
        {time}
      </Text>
    </Column>
  );
}

function WaitingPay({ order, config }) {
  const { t } = useTranslation('delivery');
  const { money } = useFormat();
  const clockTime = useClockTime();
  const egp = useServerTime((now) => waitPayEgp(order, config, now));
  if (egp > 0) return <ValueRow signed label={t('storeWait.pay')} egp={egp} />;
  const time = clockTime(storeWaitStart(order).getTime() + config.storeWaitFreeMinutes * MINUTE);
  return <Hint>{t('storeWait.payFrom', { time, amount: money(config.waitPayEgpPerMinute) })}</Hint>;
}

/** The time since the captain reached the store, what it has earned, and the way to say that the order is not ready. */
export function StoreWaitCard({ order }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const config = useConfig();
  const save = useSave();
  const styles = useStyles();
  const { ready } = useOrderTimes(order);
  return (
    <Card style={styles.card}>
      <Row wrap gap="sm" justify="space-between">
        <Clock since={order.arrivedAt} />
        {order.notReadyAt ? (
          <Pill tone="success" icon="checkmark-circle" label={t('storeWait.told')} />
        ) : (
          <Button compact variant="soft" label={t('storeWait.notReady')} onPress={() => save(delivery.sayNotReady())} />
        )}
      </Row>
      <Hint variant="label" color="accentText">
        {ready}
      </Hint>
      {config.waitPayEgpPerMinute > 0 && <WaitingPay order={order} config={config} />}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs, paddingVertical: space.md },
  clock: { gap: 0 },
}));
