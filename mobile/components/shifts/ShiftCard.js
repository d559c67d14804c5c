import { useTranslation } from 'react-i18next';
import { Card, DashedRule, IconButton, Row } from '../ui/index.js';
import { GuaranteeProgress } from './GuaranteeProgress.js';
import { ShiftButton } from './ShiftButton.js';
import { ShiftHeading } from './ShiftHeading.js';
import { ShiftPay } from './ShiftPay.js';
import { BookingPill, DemandPill, SpotsPill } from './ShiftPills.js';
import { ShiftTotal } from './Statement.js';

/** A shift as it stands for this captain: open, booked, under way or over. `onOpen(booking)` shows a booking whole. */
export function ShiftCard({ shift, booking, demand, checkInOnly, onOpen }) {
  const { t } = useTranslation('shifts');
  const status = booking?.status;
  const isAhead = !booking || status === 'booked';
  const details = booking && <IconButton icon="chevron-forward" label={t('details')} onPress={() => onOpen(booking)} />;
  return (
    <Card>
      <ShiftHeading shift={shift} trailing={details} />
      <Row wrap gap="sm">
        {booking ? <BookingPill status={status} /> : <SpotsPill shift={shift} />}
        <DemandPill level={demand} />
      </Row>
      {(isAhead || status === 'checked_in') && <DashedRule />}
      {isAhead && <ShiftPay shift={shift} />}
      {status === 'checked_in' && <GuaranteeProgress booking={booking} />}
      {status === 'completed' && <ShiftTotal booking={booking} />}
      <ShiftButton compact shift={shift} booking={booking} checkInOnly={checkInOnly} />
    </Card>
  );
}
