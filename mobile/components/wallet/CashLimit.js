import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDebt } from '../../hooks/wallet/useWallet.js';
import { Banner } from '../ui/index.js';

const TONES = { near: 'warning', reached: 'danger' };

/** For Home: nothing until the limit is near. */
export function CashLimitWarning() {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const debt = useDebt();
  if (!debt || debt.level === 'owing') return null;
  const action = { label: t('payIn.open'), onPress: () => navigation.navigate('PayIn') };
  return (
    <Banner icon="cash" tone={TONES[debt.level]} title={t(`limit.${debt.level}`)} text={debt.text} action={action} />
  );
}
