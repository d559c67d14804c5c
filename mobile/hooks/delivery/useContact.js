import { destinationOf } from '@sekka/core/rules/orders/orderSteps.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { callLink, mapsLink, whatsAppLink } from '../../services/delivery/links.js';
import { useSave } from '../outbox/useSave.js';
import { useOpenOrCopy } from '../useOpenOrCopy.js';

/** A second tap this soon is a slip of the thumb, and must not count as a second call. */
const SAME_CALL_MS = 5 * SECOND;

/** What an order opens in other apps. A way for which it has no number is left out. */
export function useContact(order) {
  const { t } = useTranslation('delivery');
  const { adapters, clock, delivery } = useServices();
  const open = useOpenOrCopy();
  const save = useSave();
  const { customerPhone, storePhone, storeName } = order;
  const lastCallAt = useRef(-Infinity);

  async function callCustomer() {
    if (clock.now() - lastCallAt.current < SAME_CALL_MS) return;
    lastCallAt.current = clock.now();
    // Saved first, because the dialler puts the app in the background.
    await save(delivery.recordCall());
    open(callLink(customerPhone));
  }

  return {
    navigate: () => open(mapsLink(destinationOf(order), adapters.settings.platform)),
    ...(storePhone && { callStore: () => open(callLink(storePhone)) }),
    ...(customerPhone && {
      callCustomer,
      whatsApp: () => open(whatsAppLink(customerPhone)),
      // The customer reads it, so it is in Arabic whatever the captain's language.
      askForPin: () => open(whatsAppLink(customerPhone, t('pinRequest', { lng: 'ar', store: storeName }))),
    }),
  };
}
