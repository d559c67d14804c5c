import { space } from '@sekka/core/design/tokens.js';
import * as rules from '@sekka/core/rules/orders/orderSteps.js';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactTiles } from '../../components/delivery/ContactTiles.js';
import { DeliveryMap } from '../../components/delivery/DeliveryMap.js';
import { DoorWaitCard } from '../../components/delivery/DoorWaitCard.js';
import { DropNote } from '../../components/delivery/DropNote.js';
import { HandBackSheet } from '../../components/delivery/HandBackSheet.js';
import { ItemsCard } from '../../components/delivery/ItemsCard.js';
import { NextStep } from '../../components/delivery/NextStep.js';
import { OfflineAfterSwitch } from '../../components/delivery/OfflineAfterSwitch.js';
import { EntriesCard, RefusedEntries } from '../../components/delivery/OrderEntries.js';
import { AdviceBanner } from '../../components/delivery/OrderNews.js';
import { RevisionCard } from '../../components/delivery/RevisionCard.js';
import { RouteCard } from '../../components/delivery/RouteCard.js';
import { Stepper } from '../../components/delivery/Stepper.js';
import { StoreWaitCard } from '../../components/delivery/StoreWaitCard.js';
import { TapGuard } from '../../components/delivery/TapGuard.js';
import { TaskCard, taskOf } from '../../components/delivery/TaskCard.js';
import { EmergencyButton } from '../../components/emergency/EmergencyButton.js';
import { LocationProblem } from '../../components/home/LocationProblem.js';
import { Button, MenuCard, Row, Screen, TextLink } from '../../components/ui/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useContact } from '../../hooks/delivery/useContact.js';
import { useTakeStep } from '../../hooks/delivery/useDelivery.js';
import { useIsDense } from '../../hooks/delivery/useIsDense.js';
import { mayBeHandedOver } from '../../services/delivery/index.js';

/** The pinned button. An order that is on hold has no next step. */
function MainAction({ order, status, onStep, onHandBack, onSupport }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const guarded = (key, button) => (
    <TapGuard key={key}>
      <Button {...button} />
    </TapGuard>
  );

  const acknowledgement =
    order.changedFrom &&
    guarded(order.revision, {
      icon: 'checkmark-sharp',
      label: t('revision.action'),
      onPress: () => delivery.acknowledgeChange(order),
    });
  if (taskOf(order) !== 'hold') {
    return <NextStep key={status} order={order} status={status} firstButton={acknowledgement} onStep={onStep} />;
  }
  if (acknowledgement) return acknowledgement;
  return rules.isBeforePickup(order)
    ? guarded('handBack', { icon: 'swap-horizontal', label: t('handBack.open'), onPress: onHandBack })
    : guarded('support', { icon: 'chatbubbles', label: t('outbox:support'), onPress: onSupport });
}

export function ActiveDelivery({ order, entries, ticked, offlineAfterOrder, onLeave, onSupport, onReport }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const contact = useContact(order);
  const takeStep = useTakeStep();
  const isDense = useIsDense();
  const panel = useRef(null);
  const [isHandingBack, setIsHandingBack] = useState(false);
  const [wasHandedOver, setWasHandedOver] = useState(false);

  const task = taskOf(order);
  const unsent = entries.find(({ state }) => state !== 'confirmed');
  const isRefused = unsent?.state === 'refused';
  const hasChanged = Boolean(order.changedFrom);
  useEffect(() => void panel.current?.scrollTo({ y: 0, animated: false }), [task, isRefused, hasChanged]);

  const tiles = <ContactTiles order={order} contact={contact} dense={isDense} />;
  const note = rules.isBoundForCustomer(order) && Boolean(order.dropNote) && <DropNote note={order.dropNote} />;
  // At the door, a long note must not push Call and the cash out of view.
  const isNoteInCard = !isDense && task === 'picked_up';
  const handBack = () => setIsHandingBack(true);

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
      footer={
        <MainAction
          order={order}
          status={wasHandedOver ? 'delivered' : rules.nextSteps(order)[0]}
          onStep={takeStep}
          onHandBack={handBack}
          onSupport={onSupport}
        />
      }
      contentStyle={isDense ? { paddingTop: space.xs, gap: space.sm } : { paddingTop: space.md }}
      scrollProps={{ ref: panel }}
    >
      <Stepper stage={rules.stageOf(order)} entries={entries} dense={isDense} />
      <RefusedEntries onSupport={onSupport} />
      {hasChanged && <RevisionCard order={order} />}
      {(order.sentBack || order.returnDue || task === 'hold') && !wasHandedOver && <AdviceBanner order={order} />}
      {task === 'no_answer_wait' && (
        <DoorWaitCard
          order={order}
          dense={isDense}
          onCall={contact.callCustomer}
          onReturn={() => takeStep({ status: 'returning' })}
        />
      )}
      {task === 'no_answer_wait' && tiles}
      <TaskCard order={order} entryState={unsent?.state} dense={isDense}>
        {isNoteInCard && note}
      </TaskCard>
      {task === 'at_store' && order.arrivedAt && <StoreWaitCard order={order} />}
      {task !== 'at_store' && task !== 'no_answer_wait' && tiles}
      <Row wrap justify="space-around" style={{ rowGap: 0, columnGap: space.xs, marginVertical: -space.xs }}>
        {task === 'at_customer' && (
          <TextLink
            icon="hourglass-outline"
            label={t('noAnswer')}
            onPress={() => takeStep({ status: 'no_answer_wait' })}
          />
        )}
        {rules.instructionOf(order) === 'pick_up' && (
          <TextLink icon="swap-horizontal" label={t('handBack.open')} onPress={handBack} />
        )}
        {mayBeHandedOver(order) && (
          <TextLink
            icon="home-outline"
            label={t(wasHandedOver ? 'stillInHand' : 'handedOver')}
            onPress={() => setWasHandedOver(!wasHandedOver)}
          />
        )}
        <TextLink icon="flag-outline" color="quiet" label={t('reportProblem')} onPress={onReport} />
      </Row>
      {!isNoteInCard && note}
      {task === 'at_store' && <ItemsCard order={order} ticked={ticked} onTick={delivery.toggleItem} />}
      {task === 'at_store' && tiles}
      <LocationProblem />
      <RouteCard order={order} onCallStore={contact.callStore} />
      {task !== 'at_store' && <ItemsCard order={order} />}
      <MenuCard>
        <OfflineAfterSwitch checked={offlineAfterOrder} />
      </MenuCard>
      <EntriesCard entries={entries} />
      <HandBackSheet
        order={order}
        visible={isHandingBack && rules.isBeforePickup(order)}
        onClose={() => setIsHandingBack(false)}
      />
    </Screen>
  );
}
