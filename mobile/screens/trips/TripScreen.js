import { useTranslation } from 'react-i18next';
import { Receipt } from '../../components/trips/Receipt.js';
import { Header, QueryView, Screen } from '../../components/ui/index.js';
import { QuestionLink } from '../../components/wallet/QuestionLink.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTrip } from '../../hooks/trips/useTrips.js';
import { useToday } from '../../hooks/useToday.js';

export function TripScreen({ navigation, route }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const today = useToday();
  const { id } = route.params;
  const trip = useTrip(id);
  const subtitle = trip.data && t('delivery:orderNumber', { number: format.ltr(trip.data.externalId) });
  const question = () => navigation.navigate('ReportProblem', { question: true, orderId: id });

  return (
    <Screen
      header={<Header title={t('receipt.title')} subtitle={subtitle} onBack={navigation.goBack} />}
      footer={trip.data && <QuestionLink onPress={question} />}
    >
      <QueryView query={trip}>
        {(order) => <Receipt order={order} today={today} onSupport={() => navigation.navigate('Chat')} />}
      </QueryView>
    </Screen>
  );
}
