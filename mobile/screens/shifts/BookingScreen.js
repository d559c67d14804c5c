import { useTranslation } from 'react-i18next';
import { BookingDetails } from '../../components/shifts/BookingDetails.js';
import { ShiftButton } from '../../components/shifts/ShiftButton.js';
import { Header, QueryView, Screen } from '../../components/ui/index.js';
import { useBooking } from '../../hooks/shifts/useBookings.js';

export function BookingScreen({ navigation, route }) {
  const { t } = useTranslation('shifts');
  const query = useBooking(route.params.id);
  const booking = query.data;
  const title = t(booking?.status === 'completed' ? 'statement.title' : 'details');
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={booking?.status === 'booked' && <ShiftButton shift={booking.shift} booking={booking} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{() => <BookingDetails booking={booking} />}</QueryView>
    </Screen>
  );
}
