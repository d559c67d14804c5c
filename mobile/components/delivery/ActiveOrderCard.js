import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useDelivery } from '../../hooks/delivery/useDelivery.js';
import { useIsDense } from '../../hooks/delivery/useIsDense.js';
import { keptEgpOf } from '../../services/delivery/cash.js';
import { EntryPill } from '../outbox/EntryPill.js';
import { Banner, Button, Card, CardHeading, Money } from '../ui/index.js';
import { CashDue } from './CashDue.js';
import { RefusedEntries } from './OrderEntries.js';
import { OrderRoute } from './OrderRoute.js';
import { outcomeOf } from './outcome.js';
import { taskOf } from './TaskCard.js';

function InHand({ order, pill, onOpen }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const isDense = useIsDense();
  const number = t('orderNumber', { number: format.ltr(order.externalId) });
  return (
    <Card>
      <CardHeading icon="bag-handle" tone="accent" title={t(`task.${taskOf(order)}`)} meta={number} trailing={pill} />
      {order.changedFrom && <Banner tone="accent" icon="create" text={t('revision.unseen')} />}
      <Button icon="arrow-forward" label={t('resume')} onPress={onOpen} />
      <OrderRoute order={order} dense={isDense} />
      <CashDue order={order} />
    </Card>
  );
}

function Finished({ order, phase, pill, onOpen }) {
  const { t } = useTranslation('delivery');
  const { name, ...look } = outcomeOf(order, phase);
  const trailing = phase === 'closed' ? <Money signed egp={keptEgpOf(order)} /> : pill;
  return (
    <Card onPress={onOpen}>
      <CardHeading {...look} title={t(`outcome.${name}`)} meta={order.storeName} trailing={trailing} />
    </Card>
  );
}

/** Home's way back to the order in hand, or to one whose end has not been seen. Otherwise it draws nothing. */
export function ActiveOrderCard() {
  const navigation = useNavigation();
  const { order, phase, entries } = useDelivery();
  const unsent = entries.find(({ state }) => state !== 'confirmed');
  const Summary = phase === 'active' ? InHand : Finished;
  return (
    <>
      <RefusedEntries onSupport={() => navigation.navigate('Chat')} />
      {order && (
        <Summary
          order={order}
          phase={phase}
          pill={unsent && <EntryPill state={unsent.state} />}
          onOpen={() => navigation.navigate('Delivery')}
        />
      )}
    </>
  );
}
