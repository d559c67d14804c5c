import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { MoneyCard } from '../../components/delivery/MoneyCard.js';
import { OfflineAfterSwitch } from '../../components/delivery/OfflineAfterSwitch.js';
import { EntriesCard, RefusedEntries } from '../../components/delivery/OrderEntries.js';
import { outcomeOf } from '../../components/delivery/outcome.js';
import { OutcomeMark } from '../../components/delivery/OutcomeMark.js';
import { ReviewBanner } from '../../components/delivery/ReviewBanner.js';
import { TapGuard } from '../../components/delivery/TapGuard.js';
import {
  Banner,
  Button,
  Column,
  Inset,
  MenuCard,
  Money,
  Screen,
  Text,
  TextLink,
  useMotion,
} from '../../components/ui/index.js';
import { useMutedTopic } from '../../hooks/inbox/useMutedTopic.js';
import { moneyOf } from '../../services/delivery/cash.js';

/** How the order ended and what it paid. Money is called paid only once the server has posted it. */
export function FinishedDelivery({ order, phase, entries, offlineAfterOrder, onLeave, onSupport, onReport }) {
  const { t } = useTranslation('delivery');
  const spring = useMotion('spring');
  const { name, ...look } = outcomeOf(order, phase);
  const keptEgp = phase === 'ending' ? 0 : moneyOf(order).keptEgp;
  const isPosted = phase === 'closed';
  const mayHavePaid = order.status === 'cancelled' && keptEgp > 0 && order.cashToStoreEgp > 0 && !order.underReview;
  // The next offer may come at once, and a notification would cover its pay and its countdown.
  useMutedTopic('trip');

  const footer = (
    <TapGuard>
      <Button label={t('done')} onPress={onLeave} />
    </TapGuard>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <Column align="center" gap="sm" aria-live="polite" style={styles.summary}>
        <Animated.View key={phase} style={spring}>
          <OutcomeMark {...look} />
        </Animated.View>
        <Text role="heading" variant="headline" align="center">
          {t(`outcome.${name}`)}
        </Text>
        {keptEgp > 0 && <Money signed={isPosted} variant="display" egp={keptEgp} style={styles.pay} />}
        <Text color="quiet" align="center">
          {isPosted && !keptEgp ? t('unpaid') : t(`pay.${phase}`)}
        </Text>
      </Column>
      <RefusedEntries onSupport={onSupport} />
      {order.underReview && <ReviewBanner onSupport={onSupport} />}
      {mayHavePaid && <Banner tone="warning" text={t('getCashBack')} />}
      {Boolean(order.cancelReason) && (
        <Inset title={t('cancelReason')}>
          <Text variant="small">{order.cancelReason}</Text>
        </Inset>
      )}
      {phase !== 'ending' && <MoneyCard order={order} isPosted={isPosted} />}
      {entries.some(({ state }) => state !== 'confirmed') && <EntriesCard entries={entries} />}
      {phase === 'uploading' && (
        <MenuCard>
          <OfflineAfterSwitch checked={offlineAfterOrder} />
        </MenuCard>
      )}
      <TextLink icon="flag-outline" color="quiet" label={t('reportProblem')} onPress={onReport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { paddingHorizontal: 16, paddingBottom: 8 },
  pay: { fontSize: 48, lineHeight: 64 },
});
