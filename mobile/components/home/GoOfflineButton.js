import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { Button } from '../ui/index.js';

export function GoOfflineButton() {
  const { t } = useTranslation('home');
  const { availability } = useServices();
  return <Button compact grow variant="quiet" label={t('goOffline')} onPress={() => availability.goOffline()} />;
}
