import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../../components/delivery/outcome.js';
import { useDialog } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { haptics } from '../../utils/haptics.js';

/** Opens an order as it becomes the captain's, and tells of a cancellation on whatever screen is in front. */
export function useDeliveryNews() {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const { money } = useFormat();
  const navigation = useNavigation();
  const dialog = useDialog();

  const onChange = useEffectEvent(({ order, phase }, before) => {
    const isNew = before.phase !== 'active' || before.order.id !== order?.id;
    if (phase === 'active' && isNew) navigation.navigate('Delivery', undefined, { pop: true });
  });

  const onCancelled = useEffectEvent((order) => {
    haptics.error();
    if (order.status === 'returning') {
      const text = t('cancelledEnRoute', { amount: money(order.netEarningEgp) });
      dialog.alert({ tone: 'warning', icon: 'arrow-undo', title: t('outcome.cancelled'), text });
    } else if (navigation.getCurrentRoute().name !== 'Delivery') {
      const { name, ...look } = outcomeOf(order, 'closed');
      const text = order.paidEgp ? t('cancelledPay', { amount: money(order.paidEgp) }) : t('unpaid');
      dialog.alert({ ...look, title: t(`outcome.${name}`), text });
    }
  });

  useEffect(() => delivery.store.subscribe((state, before) => onChange(state, before)), [delivery]);
  useEffect(
    () =>
      delivery.store.subscribe(({ notices }, before) => {
        if (notices.length > before.notices.length) onCancelled(notices.at(-1).order);
      }),
    [delivery],
  );
}
