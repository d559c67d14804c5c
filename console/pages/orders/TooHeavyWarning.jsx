import { Alert } from '@mantine/core';
import { VEHICLE_TYPES } from '@sekka/core/contract/enums.js';
import { canCarry } from '@sekka/core/rules/dispatch/candidates.js';
import { useTranslation } from 'react-i18next';
import { IoWarning } from 'react-icons/io5';
import { useApiQuery, useFormat } from '../../hooks/index.js';

/** Says so when no kind of vehicle may carry an order, since it would then be offered to nobody. */
export function TooHeavyWarning({ order }) {
  const { t } = useTranslation('orders');
  const { kg } = useFormat();
  const settings = useApiQuery('opsGetSettings').data;
  if (!settings || !(order.weightKg > 0) || VEHICLE_TYPES.some((type) => canCarry(type, order, settings))) return null;
  return (
    <Alert color="warning" icon={<IoWarning size={20} />} title={t('tooHeavy.title')}>
      {t('tooHeavy.text', { weight: kg(order.weightKg), most: kg(settings.carMaxKg) })}
    </Alert>
  );
}
