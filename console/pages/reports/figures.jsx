import { Anchor, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';
import { Link } from 'react-router';
import { useFormat } from '../../hooks/index.js';
import { ordersBehind } from './usePeriod.js';

/** Each figure's unit, the orders behind it, and whether a rise is good (1), bad (-1) or neither. */
const FIGURES = {
  posted: { orders: 'posted', rise: 1 },
  delivered: { orders: 'delivered', rise: 1 },
  returned: { orders: 'returned', rise: -1 },
  cancelled: { orders: 'cancelled', rise: -1 },
  lost: { orders: 'lost', rise: -1 },
  acceptMinutes: { unit: 'minutes', orders: 'delivered', rise: -1 },
  storeMinutes: { unit: 'minutes', orders: 'delivered', rise: -1 },
  doorMinutes: { unit: 'minutes', orders: 'delivered', rise: -1 },
  onlineHours: { unit: 'hours' },
  busyPct: { unit: 'percent', rise: 1 },
  captainPayEgp: { unit: 'money' },
  costPerOrderEgp: { unit: 'money', rise: -1 },
};

const AVERAGES = ['acceptMinutes', 'storeMinutes', 'doorMinutes', 'busyPct', 'costPerOrderEgp'];

/** A figure in its unit, as a link to the orders behind it. */
export function Figure({ name, value, period, ...props }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { unit = 'number', orders } = FIGURES[name];
  if (value === null) return '–';

  function inWords() {
    if (unit === 'minutes' && value < 1) return t('units.seconds', { value: format.number(Math.round(60 * value)) });
    return ['minutes', 'hours'].includes(unit)
      ? t(`units.${unit}`, { value: format.number(value) })
      : format[unit](value);
  }

  return (
    <Anchor
      component={Link}
      to={ordersBehind(period, orders)}
      inherit
      c="inherit"
      fw="inherit"
      underline="hover"
      style={{ whiteSpace: 'nowrap' }}
      {...props}
    >
      {inWords()}
    </Anchor>
  );
}

/** How far a figure has moved since the period before. A sum over days that are not over yet would always seem to fall. */
export function Change({ name, value, before, isUnfinished }) {
  const { percent, ltr } = useFormat();
  const change = before && value !== null ? Math.round((100 * (value - before)) / before) : 0;
  if (!change || (isUnfinished && !AVERAGES.includes(name))) return null;
  const Arrow = change > 0 ? IoArrowUp : IoArrowDown;
  const tone = { 1: 'success', '-1': 'danger' }[Math.sign(change) * FIGURES[name].rise] ?? 'dimmed';
  return (
    <Text span size="xs" fw={700} c={tone} style={{ whiteSpace: 'nowrap' }}>
      <Arrow role="img" aria-label={ltr(change > 0 ? '+' : '−')} style={{ verticalAlign: -2 }} />
      {percent(Math.abs(change))}
    </Text>
  );
}
