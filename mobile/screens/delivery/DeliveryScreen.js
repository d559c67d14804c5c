import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/ui/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDelivery } from '../../hooks/delivery/useDelivery.js';
import { ActiveDelivery } from './ActiveDelivery.js';
import { FinishedDelivery } from './FinishedDelivery.js';

export function DeliveryScreen({ navigation }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const state = useDelivery();
  // An order opens over whatever the captain was doing, such as a half-filled form, and leads back to it.
  const leave = () => navigation.isFocused() && navigation.goBack();

  useEffect(() => delivery.dismiss, [delivery]);

  if (!state.order) {
    return (
      <Screen>
        <EmptyState title={t('none.title')} text={t('none.text')} action={{ label: t('back'), onPress: leave }} />
      </Screen>
    );
  }

  const Phase = state.phase === 'active' ? ActiveDelivery : FinishedDelivery;
  return (
    <Phase
      key={state.order.id}
      {...state}
      onLeave={leave}
      onSupport={() => navigation.navigate('Chat')}
      onReport={() => navigation.navigate('ReportProblem', { orderId: state.order.id })}
    />
  );
}
