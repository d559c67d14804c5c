import { checkInBlocker, spotsLeft } from '@sekka/core/rules/shifts/shifts.js';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../context/LinkContext.js';
import { useShiftActions } from '../../hooks/shifts/useShiftActions.js';
import { useAvailability, useLive } from '../../hooks/useAppData.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { Button } from '../ui/index.js';

/** The one thing to do next with a shift: book it, cancel, or check in. With `checkInOnly`, that or nothing. */
export function ShiftButton({ shift, booking, checkInOnly, ...look }) {
  const { t } = useTranslation('shifts');
  const actions = useShiftActions(shift, booking);
  const checkInLabel = t(useAvailability() === 'offline' ? 'checkIn.fromOffline' : 'checkIn.action');
  const openLink = useOpenLink();
  const isElsewhere = useLive((live) => live.captain.areaId !== shift.areaId);
  const mayCheckIn = useServerTime((now) => !checkInBlocker(shift, now));

  if (!booking) return spotsLeft(shift) > 0 && <Button label={t('book.action')} {...look} {...actions.book} />;
  if (booking.status !== 'booked') return null;
  if (mayCheckIn && isElsewhere)
    return <Button label={t('home:changeArea')} {...look} onPress={() => openLink({ to: 'areas' })} />;
  if (mayCheckIn) return <Button icon="location" label={checkInLabel} {...look} {...actions.checkIn} />;
  return !checkInOnly && <Button variant="quiet" label={t('cancelling.action')} {...look} {...actions.cancel} />;
}
