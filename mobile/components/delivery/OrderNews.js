import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAdvice } from '../../hooks/delivery/useAdvice.js';
import { useDelivery } from '../../hooks/delivery/useDelivery.js';
import { Dialog } from '../ui/Dialog.js';
import { Banner, Text } from '../ui/index.js';
import { TapGuard } from './TapGuard.js';

/** Says what happened to an order and what to do about it, on that order's own screens. */
export const AdviceBanner = ({ order, action }) => <Banner {...useAdvice(order)} action={action} />;

/** The short form of the same advice, shown on the offer of another order, where there is little time to read. */
export function NewsBanner({ order }) {
  const { t } = useTranslation('delivery');
  const { title, text, gist = text } = useAdvice(order);
  return <Banner tone="warning" text={`${t('earlierOrder')}: ${title}. ${gist}`} />;
}

/** Over any screen. Only its button closes it, so a stray tap or the back button cannot lose the news. */
export function NewsDialog({ order }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const { title, lines, gist, icon, tone } = useAdvice(order);
  const name = t('orderFrom', { number: useFormat().ltr(order.externalId), store: order.storeName });
  const inHand = useDelivery().order;
  // "The order was cancelled" must not be taken for the one that the captain has just accepted.
  const isEarlier = Boolean(inHand) && inHand.id !== order.id;
  return (
    <Dialog
      icon={icon}
      tone={tone}
      title={isEarlier ? t('earlierOrder') : title}
      text={name}
      body={(isEarlier ? [`${title}.`, ...lines] : lines).map((line) => (
        <Text key={line} variant={line === gist ? 'bodyBold' : 'body'} align="center">
          {line}
        </Text>
      ))}
      confirmLabel={t('gotIt')}
      Guard={TapGuard}
      onAnswer={(isConfirmed) => isConfirmed && delivery.acknowledgeNews(order)}
    />
  );
}
