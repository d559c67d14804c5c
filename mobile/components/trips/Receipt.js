import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { OrderRoute } from '../delivery/OrderRoute.js';
import { ReviewBanner } from '../delivery/ReviewBanner.js';
import { Card, Hint, Text, TotalRow, ValueRow } from '../ui/index.js';
import { Timeline } from './Timeline.js';
import { TripCash } from './TripCash.js';
import { TripHeading } from './TripHeading.js';
import { TripSum } from './TripSum.js';

/** Why the pay is what it is, where that is not simply "delivered". */
function noteOn({ status, closedAt, paidEgp, timeline }) {
  if (!closedAt) return 'active';
  if (status === 'cancelled' && paidEgp) return 'stoppedWithPay';
  if (status === 'cancelled' && timeline.every((step) => step.status !== 'at_store')) return 'stoppedWithoutPay';
  return status === 'returned' ? 'returned' : null;
}

export function Receipt({ order, today, onSupport }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const note = noteOn(order);
  const minutes = (Date.parse(order.closedAt) - Date.parse(order.acceptedAt)) / MINUTE;
  return (
    <>
      {order.underReview && <ReviewBanner onSupport={onSupport} />}
      <Card>
        <TripHeading order={order} meta={format.day(order.acceptedAt, today)} />
        <TotalRow
          variant="display"
          label={t(order.closedAt ? 'receipt.earned' : 'receipt.willEarn')}
          egp={order.paidEgp ?? order.netEarningEgp}
        />
        {note && <Hint>{t(`note.${note}`)}</Hint>}
      </Card>
      {Boolean(order.closedAt) && (
        <Section title={t('receipt.wallet')}>
          <TripSum orderId={order.id} />
        </Section>
      )}
      <TripCash order={order} Frame={Section} />
      <Section title={t('receipt.route')}>
        <OrderRoute order={order} />
      </Section>
      <Section title={t('receipt.timeline')}>
        <Timeline steps={order.timeline.filter(({ status }) => status !== 'offered')} />
        {Boolean(order.closedAt) && (
          <ValueRow icon="time-outline" label={t('receipt.took')} value={format.duration(minutes)} />
        )}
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
