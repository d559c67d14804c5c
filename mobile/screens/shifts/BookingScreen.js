import { useTranslation } from 'react-i18next';
import { BookingDetails } from '../../components/shifts/BookingDetails.js';
import { ShiftButton } from '../../components/shifts/ShiftButton.js';
import { Header, QueryView, Screen } from '../../components/ui/index.js';
import { QuestionLink } from '../../components/wallet/QuestionLink.js';
import { useBooking } from '../../hooks/shifts/useBookings.js';

const SETTLED = ['completed', 'no_show'];

export function BookingScreen({ navigation, route }) {
  const { t } = useTranslation('shifts');
  const query = useBooking(route.params.id);
  const booking = query.data;
  const title = t(booking?.status === 'completed' ? 'statement.title' : 'details');

  const question = () => navigation.navigate('ReportProblem', { question: true, bookingId: booking.id });

  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={booking?.status === 'booked' && <ShiftButton shift={booking.shift} booking={booking} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{() => <BookingDetails booking={booking} />}</QueryView>
      {SETTLED.includes(booking?.status) && <QuestionLink onPress={question} />}
    </Screen>
  );
}
