import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Banner } from '../ui/index.js';

/** Money that has left the balance and not yet arrived. */
export function PendingBanner({ transfer: { amountEgp, arrivesOn }, today }) {
  const { t } = useTranslation('transfers');
  const format = useFormat();
  const isLate = arrivesOn < today;
  const text = t(isLate ? 'late' : 'onItsWay', { amount: format.money(amountEgp), day: format.day(arrivesOn) });
  return <Banner icon="paper-plane" tone={isLate ? 'warning' : 'info'} text={text} />;
}
