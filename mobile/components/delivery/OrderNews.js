import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAdvice } from '../../hooks/delivery/useAdvice.js';
import { Dialog } from '../ui/Dialog.js';
import { Banner } from '../ui/index.js';
import { TapGuard } from './TapGuard.js';

/** Names an order on a screen that is not about it. */
function useOrderName({ externalId, storeName }) {
  const { t } = useTranslation('delivery');
  return t('orderFrom', { number: useFormat().ltr(externalId), store: storeName });
}

/** On the order's own screens. */
export const AdviceBanner = ({ order, action }) => <Banner {...useAdvice(order)} action={action} />;

/** On the offer of another order. */
export function NewsBanner({ order }) {
  const { title, text, icon } = useAdvice(order);
  return <Banner tone="warning" icon={icon} text={`${useOrderName(order)}: ${title}. ${text}`} />;
}

/** Over any screen. Only its button closes it, so a stray tap or the back button cannot lose the news. */
export function NewsDialog({ order }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const { text, ...advice } = useAdvice(order);
  return (
    <Dialog
      {...advice}
      text={`${useOrderName(order)}\n${text}`}
      confirmLabel={t('gotIt')}
      Guard={TapGuard}
      onAnswer={(isConfirmed) => isConfirmed && delivery.acknowledgeNews(order)}
    />
  );
}
