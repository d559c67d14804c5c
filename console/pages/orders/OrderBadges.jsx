import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/index.js';

/** An order's status, and whatever about it needs a look. */
export function OrderBadges({ order: { status, stuckAt, emergency, flags } }) {
  const { t } = useTranslation('orders');
  return (
    <>
      <StatusBadge kind="orderStatus" value={status} />
      {emergency && <StatusBadge tone="danger">{t('flags.emergency')}</StatusBadge>}
      {stuckAt && <StatusBadge tone="danger">{t('flags.stuck')}</StatusBadge>}
      {flags.map((flag) => (
        <StatusBadge key={flag} tone="warning">
          {t(`flags.${flag}`)}
        </StatusBadge>
      ))}
    </>
  );
}
