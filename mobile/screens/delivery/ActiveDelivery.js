import { space } from '@sekka/core/design/tokens.js';
import { canStep, isBoundForCustomer, nextSteps } from '@sekka/core/rules/orderSteps.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeCard } from '../../components/delivery/ChangeCard.js';
import { ContactTiles } from '../../components/delivery/ContactTiles.js';
import { DeliveryMap } from '../../components/delivery/DeliveryMap.js';
import { ItemsCard } from '../../components/delivery/ItemsCard.js';
import { NextStep } from '../../components/delivery/NextStep.js';
import { OfflineAfterSwitch } from '../../components/delivery/OfflineAfterSwitch.js';
import { EntriesCard, RefusedEntries } from '../../components/delivery/OrderEntries.js';
import { OrderRoute } from '../../components/delivery/OrderRoute.js';
import { ReviewBanner } from '../../components/delivery/ReviewBanner.js';
import { Stepper } from '../../components/delivery/Stepper.js';
import { TaskCard } from '../../components/delivery/TaskCard.js';
import { WaitCard } from '../../components/delivery/WaitCard.js';
import { EmergencyButton } from '../../components/emergency/EmergencyButton.js';
import { LocationProblem } from '../../components/home/LocationProblem.js';
import { Banner, Card, IconButton, MenuCard, Row, Screen, TextLink, TotalRow } from '../../components/ui/index.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useContact } from '../../hooks/delivery/useContact.js';
import { useTakeStep } from '../../hooks/delivery/useDelivery.js';

export function ActiveDelivery({ order, entries, ticked, offlineAfterOrder, onLeave, onSupport, onReport }) {
  const { t } = useTranslation('delivery');
  const { money } = useFormat();
  const { delivery } = useServices();
  const contact = useContact(order);
  const takeStep = useTakeStep();
  const panel = useRef(null);
  const { status } = order;
  const [next] = nextSteps(order);
  const unsent = entries.find(({ state }) => state !== 'confirmed');
  const isRefused = unsent?.state === 'refused';

  useEffect(() => void panel.current?.scrollTo({ y: 0, animated: false }), [status, isRefused]);

  const callStore = isBoundForCustomer(order) && contact.callStore && (
    <IconButton icon="call" label={t('contact.callStore')} onPress={contact.callStore} />
  );

  return (
    <Screen
      header={
        <DeliveryMap
          order={order}
          action={<EmergencyButton orderId={order.id} />}
          onBack={onLeave}
          onNavigate={contact.navigate}
        />
      }
      footer={<NextStep key={next} order={order} status={next} onStep={takeStep} />}
      contentStyle={{ paddingTop: space.md }}
      scrollProps={{ ref: panel }}
    >
      <Stepper status={status} entries={entries} />
      <RefusedEntries onSupport={onSupport} />
      {order.underReview && <ReviewBanner onSupport={onSupport} />}
      {order.cancelledAt && (
        <Banner
          tone="warning"
          title={t('outcome.cancelled')}
          text={t('cancelledEnRoute', { amount: money(order.netEarningEgp) })}
        />
      )}
      {status === 'no_answer_wait' && (
        <WaitCard order={order} onCall={contact.callCustomer} onReturn={() => takeStep({ status: 'returning' })} />
      )}
      {status === 'no_answer_wait' && <ContactTiles order={order} contact={contact} />}
      <TaskCard order={order} entryState={unsent?.state} />
      {status === 'at_store' && <ItemsCard order={order} ticked={ticked} onTick={delivery.toggleItem} />}
      {status !== 'no_answer_wait' && <ContactTiles order={order} contact={contact} />}
      <Row wrap gap="xs" justify="space-around">
        {canStep(order, 'no_answer_wait') && (
          <TextLink
            icon="hourglass-outline"
            label={t('noAnswer')}
            onPress={() => takeStep({ status: 'no_answer_wait' })}
          />
        )}
        <TextLink icon="flag-outline" color="quiet" label={t('reportProblem')} onPress={onReport} />
      </Row>
      {next === 'delivered' && order.cashToCollectEgp > 0 && <ChangeCard dueEgp={order.cashToCollectEgp} />}
      <LocationProblem />
      <Card>
        <OrderRoute order={order} storeAction={callStore} />
        <TotalRow variant="heading" label={t('offer:youKeep')} egp={order.netEarningEgp} />
      </Card>
      {status !== 'at_store' && <ItemsCard order={order} />}
      <MenuCard>
        <OfflineAfterSwitch checked={offlineAfterOrder} />
      </MenuCard>
      <EntriesCard entries={entries} />
    </Screen>
  );
}
