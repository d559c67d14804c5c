import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { useSave } from '../../hooks/outbox/useSave.js';
import { SwitchRow } from '../ui/index.js';

export function OfflineAfterSwitch({ checked }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const save = useSave();
  return (
    <SwitchRow
      icon="moon"
      tone="info"
      label={t('offlineAfter')}
      checked={checked}
      onChange={(isWanted) => save(delivery.setOfflineAfterOrder(isWanted))}
    />
  );
}
