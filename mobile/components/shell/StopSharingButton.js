import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { useAvailability } from '../../hooks/useAppData.js';
import { Button } from '../ui/index.js';

/** For wherever the online toggle is out of reach. Like the toggle, it is not offered in mid-delivery. */
export function StopSharingButton(props) {
  const { t } = useTranslation('shell');
  const { availability } = useServices();
  if (!['online', 'on_break'].includes(useAvailability())) return null;
  return <Button compact label={t('stopSharing')} onPress={() => availability.goOffline()} {...props} />;
}
