import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCover, useToast } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useDeliveryNews } from '../../hooks/delivery/useDeliveryNews.js';
import { useLive } from '../../hooks/useAppData.js';
import { OfferScreen } from './OfferScreen.js';

/** Puts an offer in front of everything, and brings news of orders to whatever screen the captain is on. */
export function OrderOverlay() {
  const { t } = useTranslation('offer');
  const { offers } = useServices();
  const toast = useToast();
  const offer = useLive((live) => live.offer);

  useDeliveryNews();
  useCover(useMemo(() => offer && <OfferScreen key={offer.id} offer={offer} />, [offer]));
  useEffect(() => void (offer && Keyboard.dismiss()), [offer]);
  useEffect(
    () => offers.onLost(({ why, message }) => toast(message ?? t(`lost.${why}`), { tone: 'warning' })),
    [offers, t, toast],
  );

  return null;
}
