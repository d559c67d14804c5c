import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../context/LinkContext.js';
import { useLiveBookings } from '../../hooks/shifts/useBookings.js';
import { Card, CardHeading, Icon, SectionTitle } from '../ui/index.js';
import { ShiftCard } from './ShiftCard.js';

/** Home's card: the shift under way, or the next one booked, or the way to book one. */
export function NextShift() {
  const { t } = useTranslation('shifts');
  const openLink = useOpenLink();
  const bookings = useLiveBookings().data?.items;
  if (!bookings) return null;

  const [booking] = bookings;
  if (!booking) {
    const arrow = <Icon name="chevron-forward" color="quiet" />;
    return (
      <Card onPress={() => openLink({ to: 'shifts' })}>
        <CardHeading icon="calendar" title={t('invite.title')} meta={t('invite.text')} trailing={arrow} />
      </Card>
    );
  }
  return (
    <>
      <SectionTitle title={t(booking.status === 'checked_in' ? 'current' : 'next')} />
      <ShiftCard
        checkInOnly
        shift={booking.shift}
        booking={booking}
        onOpen={({ id }) => openLink({ to: 'booking', id })}
      />
    </>
  );
}
