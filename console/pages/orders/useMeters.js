import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/index.js';

/** Gives a function that writes a distance in metres, or in kilometres from 1,000 on. */
export function useMeters() {
  const { t } = useTranslation('orders');
  const { km } = useFormat();
  return (meters) => (meters < 1000 ? t('meters', { meters: Math.round(meters) }) : km(meters / 1000));
}
