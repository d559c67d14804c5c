import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../../context/LinkContext.js';
import { useDueBooking, useLiveBookings } from '../../hooks/shifts/useBookings.js';
import { Card, CardHeading, Icon, SectionTitle } from '../ui/index.js';
import { BookingCard } from './ShiftCard.js';

function useHomeBookings() {
  const openLink = useOpenLink();
  const all = useLiveBookings().data?.items;
  const due = useDueBooking();
  const checkedIn = all?.filter(({ status }) => status === 'checked_in') ?? [];
  const cardOf = (booking) => (
    <BookingCard
      key={booking.id}
      checkInOnly
      booking={booking}
      carriesOn={
        booking === due && checkedIn.some(({ absence, shift }) => !absence && shift.areaId === due.shift.areaId)
      }
      onOpen={({ id }) => openLink({ to: 'booking', id })}
    />
  );
  return { all, present: due ? [due, ...checkedIn] : checkedIn, cardOf };
}

/** For the top of Home: a check-in that is due, and then the shifts under way. */
export function PresentShifts() {
  const { present, cardOf } = useHomeBookings();
  return present.map(cardOf);
}

/** For lower on Home, while there are none of those: the next shift booked, or the way to book one. */
export function NextShift() {
  const { t } = useTranslation('shifts');
  const openLink = useOpenLink();
  const { all, present, cardOf } = useHomeBookings();
  if (!all || present.length) return null;

  if (!all.length) {
    const arrow = <Icon name="chevron-forward" size={18} color="outline" />;
    return (
      <Card onPress={() => openLink({ to: 'shifts' })}>
        <CardHeading icon="calendar" title={t('invite.title')} meta={t('invite.text')} trailing={arrow} />
      </Card>
    );
  }
  return (
    <>
      <SectionTitle title={t('next')} />
      {cardOf(all[0])}
    </>
  );
}
