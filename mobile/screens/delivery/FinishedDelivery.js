import { instructionOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { MoneyCard } from '../../components/delivery/MoneyCard.js';
import { OfflineAfterSwitch } from '../../components/delivery/OfflineAfterSwitch.js';
import { EntriesCard, RefusedEntries } from '../../components/delivery/OrderEntries.js';
import { AdviceBanner } from '../../components/delivery/OrderNews.js';
import { outcomeOf } from '../../components/delivery/outcome.js';
import { OutcomeMark } from '../../components/delivery/OutcomeMark.js';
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
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useMutedTopic } from '../../hooks/inbox/useMutedTopic.js';
import { moneyOf } from '../../services/delivery/cash.js';

function payWordsFor(order, phase, keptEgp) {
  const instruction = instructionOf(order);
  if (phase === 'ending') return 'ending';
  if (instruction === 'await_review' && order.paidEgp) return 'restToBeSettled';
  if (instruction === 'await_review' || (order.waitUnconfirmed && !keptEgp)) return 'toBeSettled';
  if (phase === 'uploading' && instruction === 'none') return order.handBackReason ? 'handingBack' : 'uploading';
  return keptEgp ? 'closed' : 'none';
}

/** How the order ended and what it paid. Money is called paid only once the server has posted it. */
export function FinishedDelivery({ order, phase, entries, notices, offlineAfterOrder, onLeave, onSupport, onReport }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const { delivery } = useServices();
  const spring = useMotion('spring');
  const { name, ...look } = outcomeOf(order, phase);
  const instruction = instructionOf(order);
  const isPosted = phase === 'closed' || instruction === 'leave';
  const showsMoney = phase !== 'ending' && instruction !== 'await_review';
  const keptEgp = showsMoney ? moneyOf(order, isPosted).keptEgp : 0;
  // The next offer may come at once, and a notification would cover its pay and its countdown.
  useMutedTopic('trip');
  // Until the last step has reached it, the server may still ask for the order to be taken back.
  useMutedTopic('delivery');

  async function finish() {
    if (notices.some(({ id }) => id === order.id)) await delivery.acknowledgeNews(order);
    onLeave();
  }

  const footer = (
    <TapGuard key={order.news}>
      <Button label={t('done')} onPress={finish} />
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
          {t(`pay.${payWordsFor(order, phase, keptEgp)}`)}
        </Text>
      </Column>
      {instruction === 'leave' && (
        <Banner
          tone="warning"
          title={t('advice.leave')}
          text={order.cashToStoreEgp > 0 && t('advice.getCashBack', { amount: format.money(order.cashToStoreEgp) })}
        />
      )}
      {instruction === 'await_review' && (
        <AdviceBanner order={order} action={{ label: t('outbox:support'), onPress: onSupport }} />
      )}
      {Boolean(order.settledAs) && <Banner icon="receipt" text={t('advice.settled.title')} />}
      <RefusedEntries onSupport={onSupport} />
      {Boolean(order.cancelReason) && (
        <Inset title={t('cancelReason')}>
          <Text variant="small">{format.reason(order.cancelReason)}</Text>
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
