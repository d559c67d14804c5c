import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { NewsDialog } from '../../components/delivery/OrderNews.js';
import { useCover, useToast } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useNotice } from '../../hooks/delivery/useNotice.js';
import { useLive } from '../../hooks/useAppData.js';
import { haptics } from '../../utils/haptics.js';
import { OfferScreen } from './OfferScreen.js';

/** An offer cannot wait, so it carries the news as a banner, and the dialog comes once the offer has gone. */
function coverFor(offer, notice, isOnScreen) {
  if (offer) return <OfferScreen key={offer.id} offer={offer} notice={notice} />;
  return notice && !isOnScreen && <NewsDialog key={`${notice.id}:${notice.news}`} order={notice} />;
}

/** Puts an offer or the news of an order in front of everything, and opens an order as it becomes the captain's. */
export function OrderOverlay() {
  const { t } = useTranslation('offer');
  const { delivery, offers } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const offer = useLive((live) => live.offer);
  const { notice, isOnScreen } = useNotice();

  useCover(useMemo(() => coverFor(offer, notice, isOnScreen), [offer, notice, isOnScreen]));
  useEffect(() => void (offer && Keyboard.dismiss()), [offer]);
  useEffect(
    () => offers.onLost(({ why, message }) => toast(message ?? t(`lost.${why}`), { tone: 'warning' })),
    [offers, t, toast],
  );
  useEffect(
    () =>
      delivery.store.subscribe(({ order, phase, notices }, before) => {
        if (notices.length > before.notices.length) haptics.error();
        if (phase !== 'active') return;
        const isNew = before.phase !== 'active' || before.order.id !== order.id;
        if (isNew) navigation.navigate('Delivery', undefined, { pop: true });
        else if (order.revision > before.order.revision) haptics.warning();
      }),
    [delivery, navigation],
  );

  return null;
}
