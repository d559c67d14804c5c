import { spotsLeft } from '@sekka/core/rules/shifts/shifts.js';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/index.js';

const FEW_SPOTS = 3;

const BOOKING_LOOKS = {
  booked: { tone: 'info', icon: 'checkmark' },
  checked_in: { tone: 'success', pulse: true },
  completed: { tone: 'success' },
  cancelled: { tone: 'neutral' },
  no_show: { tone: 'danger' },
};

const DEMAND_LOOKS = {
  quiet: { tone: 'neutral', icon: 'trending-down' },
  steady: { tone: 'info', icon: 'pulse' },
  busy: { tone: 'accent', icon: 'flame' },
};

export function BookingPill({ status }) {
  const { t } = useTranslation('shifts');
  return <Pill label={t(`status.${status}`)} {...BOOKING_LOOKS[status]} />;
}

export function SpotsPill({ shift }) {
  const { t } = useTranslation('shifts');
  const count = spotsLeft(shift);
  if (!count) return <Pill label={t('full')} />;
  return <Pill label={t('spots', { count })} tone={count > FEW_SPOTS ? 'success' : 'warning'} />;
}

/** It draws nothing when there is no level, because too little history does not mean that the shift is quiet. */
export function DemandPill({ level }) {
  const { t } = useTranslation('shifts');
  return level ? <Pill label={t(`demand.${level}`)} {...DEMAND_LOOKS[level]} /> : null;
}
