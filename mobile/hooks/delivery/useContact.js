import { destinationOf } from '@sekka/core/rules/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { callLink, mapsLink, whatsAppLink } from '../../services/delivery/links.js';
import { useSave } from '../outbox/useSave.js';
import { useOpenOrCopy } from '../useOpenOrCopy.js';

/** What an order opens in other apps. A way for which it has no number is left out. */
export function useContact(order) {
  const { t } = useTranslation('delivery');
  const { adapters, delivery } = useServices();
  const open = useOpenOrCopy();
  const save = useSave();
  const { customerPhone, storePhone, storeName } = order;

  return {
    navigate: () => open(mapsLink(destinationOf(order), adapters.settings.platform)),
    ...(storePhone && { callStore: () => open(callLink(storePhone)) }),
    ...(customerPhone && {
      // Saved first, because the dialler puts the app in the background.
      callCustomer: () => save(delivery.recordCall()).then(() => open(callLink(customerPhone))),
      whatsApp: () => open(whatsAppLink(customerPhone)),
      // The customer reads it, so it is in Arabic whatever the captain's language.
      askForPin: () => open(whatsAppLink(customerPhone, t('pinRequest', { lng: 'ar', store: storeName }))),
    }),
  };
}
