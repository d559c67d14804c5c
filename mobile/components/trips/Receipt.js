import { EARNING_TYPES } from '@sekka/core/contract/enums.js';
import { sumEgp } from '@sekka/core/rules/money.js';
import { instructionOf, isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { countedAt, useTripRows } from '../../hooks/trips/useTrips.js';
import { keptEgpOf } from '../../services/delivery/cash.js';
import { UnconfirmedWait } from '../delivery/MoneyCard.js';
import { AdviceBanner } from '../delivery/OrderNews.js';
import { OrderRoute } from '../delivery/OrderRoute.js';
import { outcomeOf } from '../delivery/outcome.js';
import { Card, Hint, Text, TotalRow, ValueRow } from '../ui/index.js';
import { Timeline } from './Timeline.js';
import { TripCash } from './TripCash.js';
import { TripHeading } from './TripHeading.js';
import { TripPhotos } from './TripPhotos.js';
import { TripSum } from './TripSum.js';

/** Why the pay is what it is, where that is not simply "delivered". */
function noteOn(order) {
  if (isActive(order)) return 'active';
  if (order.settledAs) return 'settled';
  const { name } = outcomeOf(order);
  if (name === 'returned') return name;
  if (name === 'handedBack' && !order.waitUnconfirmed) return order.paidEgp ? 'handedBackWithPay' : 'handedBack';
  if (name !== 'cancelled' && name !== 'released') return null;
  if (order.paidEgp) return 'stoppedWithPay';
  return order.arrivedAt ? null : 'stoppedWithoutPay';
}

/** Everything that the order earned, with its tip and corrections once the ledger's rows have been read. */
function earnedEgpOf(order, rows) {
  if (!rows || isActive(order)) return keptEgpOf(order);
  return sumEgp(rows.filter(({ type }) => EARNING_TYPES.includes(type)).map(({ amountEgp }) => amountEgp));
}

export function Receipt({ order, today, onSupport }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const rows = useTripRows(order.id).data?.items;
  const earnedEgp = earnedEgpOf(order, rows);
  const isWaitUnpaid = order.waitUnconfirmed && rows?.every(({ reason }) => reason !== 'waiting');
  const note = noteOn(order);
  const isFinished = !isActive(order);
  const minutes = (Date.parse(order.closedAt) - Date.parse(order.acceptedAt)) / MINUTE;
  return (
    <>
      {instructionOf(order) === 'await_review' && (
        <AdviceBanner order={order} action={{ label: t('outbox:support'), onPress: onSupport }} />
      )}
      <Card>
        <TripHeading order={order} meta={format.day(countedAt(order), today)} />
        <TotalRow variant="display" label={t(isFinished ? 'receipt.earned' : 'receipt.willEarn')} egp={earnedEgp} />
        {note && <Hint>{t(`note.${note}`)}</Hint>}
        {Boolean(order.cancelReason) && (
          <ValueRow label={t('delivery:cancelReason')} value={format.reason(order.cancelReason)} />
        )}
      </Card>
      {isFinished && (
        <Section title={t('receipt.wallet')}>
          <TripSum orderId={order.id} />
          {isWaitUnpaid && <UnconfirmedWait order={order} />}
        </Section>
      )}
      <TripCash order={order} Frame={Section} />
      <TripPhotos order={order} Frame={Section} />
      <Section title={t('receipt.route')}>
        <OrderRoute order={order} />
      </Section>
      <Section title={t('receipt.timeline')}>
        <Timeline steps={order.timeline.filter(({ status }) => status !== 'offered')} />
        {isFinished && <ValueRow icon="time-outline" label={t('receipt.took')} value={format.duration(minutes)} />}
      </Section>
    </>
  );
}

function Section({ title, children }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      {children}
    </Card>
  );
}
