import { sumEgp } from '@sekka/core/rules/money.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Inset, TotalRow, ValueRow } from '../ui/index.js';

export function ShiftTotal({ booking: { topUpEgp, bonusEgp } }) {
  const { t } = useTranslation('shifts');
  return <TotalRow signed label={t('statement.total')} egp={sumEgp([topUpEgp, bonusEgp])} />;
}

function topUpCause({ shift, guaranteeLoss, earnedEgp }) {
  if (earnedEgp >= shift.guaranteedMinEgp) return 'reached';
  return guaranteeLoss ?? 'difference';
}

/** How a completed shift's pay was worked out. */
export function Statement({ booking }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const { shift, tripsCount } = booking;
  const trips = t('trips', { count: tripsCount });
  return (
    <>
      <Inset>
        <ValueRow label={t('statement.guarantee')} egp={shift.guaranteedMinEgp} />
        <ValueRow label={t('statement.earned')} hint={t('statement.earnedHint')} egp={booking.earnedEgp} />
      </Inset>
      <ValueRow
        signed
        label={t('statement.topUp')}
        hint={t([`statement.cause.${topUpCause(booking)}`, 'statement.cause.other'])}
        egp={booking.topUpEgp}
      />
      <ValueRow
        signed
        label={t('statement.bonus')}
        hint={t('statement.bonusSum', { trips, amount: format.money(shift.perTripBonusEgp) })}
        egp={booking.bonusEgp}
      />
      <ShiftTotal booking={booking} />
    </>
  );
}
