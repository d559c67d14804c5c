import { useTranslation } from 'react-i18next';
import { useTodayEarnings } from '../../hooks/wallet/useWallet.js';
import { StatTile } from '../ui/index.js';

export function TodayEarningsTile({ onPress }) {
  const { t } = useTranslation('wallet');
  const egp = useTodayEarnings();
  return (
    <StatTile icon="trending-up" tone="success" label={t('todayEarnings')} egp={egp} value="–" onPress={onPress} />
  );
}
