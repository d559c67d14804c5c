import { Alert, Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Ago, CaptainLink, confirm, Fact, Facts, Money, Panel, Phone } from '../../components/index.js';
import { useApiMutation, useFormat, useStaff } from '../../hooks/index.js';
import { CorrectionButton } from '../money/CorrectionButton.jsx';

function WaitDecision({ orderId, trip: { captainId, waitPayEgp } }) {
  const { t } = useTranslation('orders');
  const amount = useFormat().money(waitPayEgp);
  const mutation = useApiMutation('opsDecideWait', { done: t('saved') });
  async function decide(pay) {
    const question = { title: t(pay ? 'wait.pay' : 'wait.refuse', { amount }), text: t('wait.final') };
    if (await confirm(question)) mutation.mutate({ params: { id: orderId }, body: { captainId, pay } });
  }
  return (
    <Alert role="note" color="warning">
      {t('wait.unconfirmed', { amount })}
      {useStaff().can('opsDecideWait') && (
        <Group gap="xs" mt="xs">
          <Button size="xs" color="neutral" disabled={mutation.isPending} onClick={() => decide(true)}>
            {t('wait.pay', { amount })}
          </Button>
          <Button size="xs" variant="default" disabled={mutation.isPending} onClick={() => decide(false)}>
            {t('wait.refuse')}
          </Button>
        </Group>
      )}
    </Alert>
  );
}

function TripPanel({ order, trip }) {
  const { t } = useTranslation('orders');
  const { captainId, holdsOrder, instruction, handBackReason, settledAs, paidEgp, waitPayEgp, waitUnconfirmed } = trip;
  const { captain, captainPosition } = holdsOrder ? order : {};
  return (
    <Panel
      title={t(holdsOrder ? 'captain' : 'trip.earlier')}
      actions={<CorrectionButton size="xs" captainId={captainId} orderId={order.id} />}
      gap={4}
    >
      <Facts>
        <Fact label={t('name')}>
          <CaptainLink id={captainId} name={trip.captainName} />
        </Fact>
        <Fact label={t('phone')}>{captain?.phone && <Phone number={captain.phone} />}</Fact>
        <Fact label={t('lastSeen')}>{captainPosition && <Ago at={captainPosition.seenAt} />}</Fact>
        <Fact label={t('trip.told')}>
          {!['none', 'leave'].includes(instruction) && t(`trip.instructions.${instruction}`)}
        </Fact>
        <Fact label={t('trip.handedBack')}>{handBackReason && t(`handBackReasons.${handBackReason}`)}</Fact>
        <Fact label={t('trip.settled')}>{settledAs && t(`act.settle.stages.${settledAs}`)}</Fact>
        <Fact label={t('fields.paidEgp')}>{paidEgp > 0 && <Money egp={paidEgp} />}</Fact>
        <Fact label={t('fields.waitPayEgp')}>{waitPayEgp > 0 && !waitUnconfirmed && <Money egp={waitPayEgp} />}</Fact>
      </Facts>
      {waitUnconfirmed && <WaitDecision orderId={order.id} trip={trip} />}
    </Panel>
  );
}

/** A panel for each captain who has had the order, its holder first. */
export const OrderTrips = ({ order }) =>
  order.trips
    .toSorted((one, other) => other.holdsOrder - one.holdsOrder)
    .map((trip) => <TripPanel key={trip.captainId} order={order} trip={trip} />);
