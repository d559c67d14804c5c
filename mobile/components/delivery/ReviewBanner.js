import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/index.js';

/** For a captain who carried on with no signal, not knowing that the order had been cancelled. */
export function ReviewBanner({ onSupport }) {
  const { t } = useTranslation('delivery');
  return (
    <Banner
      title={t('review.title')}
      text={t('review.text')}
      action={{ label: t('outbox:support'), onPress: onSupport }}
    />
  );
}
