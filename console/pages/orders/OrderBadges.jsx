import { NO_CAPTAIN_FOUND } from '@sekka/core/format/reasons.js';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/index.js';
import { serverNow } from '../../services/api.js';

/** An order's status, and whatever about it needs a look. */
export function OrderBadges({ order }) {
  const { status, cancelReason, readyAt, notReadyAt, returnDue, stuckAt, emergency, flags } = order;
  const isLost = status === 'cancelled' && cancelReason === NO_CAPTAIN_FOUND;
  const isScheduled = status === 'offered' && Date.parse(readyAt) > serverNow();
  const { t } = useTranslation('orders');
  return (
    <>
      <StatusBadge kind="orderStatus" value={status} tone={isScheduled ? 'neutral' : undefined}>
        {t(`orderStatus.${(isLost && 'lost') || (isScheduled && 'scheduled') || status}`)}
      </StatusBadge>
      {status === 'at_store' && notReadyAt && <StatusBadge tone="warning">{t('flags.notReady')}</StatusBadge>}
      {returnDue && <StatusBadge tone="warning">{t('flags.returnDue')}</StatusBadge>}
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
