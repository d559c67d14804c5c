import { isMendedByATrip, lossIfPassing } from '@sekka/core/rules/shifts/guarantee.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useRunningBooking } from '../../hooks/shifts/useBookings.js';
import { Banner } from '../ui/index.js';

/**
 * `text` says that passing one more offer would cost the running shift's guarantee, and is null if it would not.
 * `question` is for a dialog that asks whether to pass it anyway.
 */
export function useGuaranteeWarning() {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const booking = useRunningBooking();
  const loss = booking && booking.earnedEgp < booking.shift.guaranteedMinEgp && lossIfPassing(booking);
  const words = loss && (isMendedByATrip(loss) ? 'passing.untilATrip' : 'passing.forGood');
  const text = loss ? t(words, { amount: format.money(booking.shift.guaranteedMinEgp) }) : null;
  const question = {
    tone: 'danger',
    title: t('passing.question'),
    text,
    confirmLabel: t('passing.yes'),
    cancelLabel: t('passing.no'),
  };
  return { text, question };
}

export function GuaranteeWarning({ style }) {
  const { text } = useGuaranteeWarning();
  return text && <Banner tone="danger" icon="shield-half" text={text} style={style} />;
}
