import { isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { outcomeOf } from '../delivery/outcome.js';
import { CardHeading, Pill } from '../ui/index.js';

const UNDER_WAY = { name: 'active', icon: 'navigate', tone: 'accent' };

export function TripHeading({ order, meta }) {
  const { t } = useTranslation('trips');
  const { name, icon, tone } = isActive(order) ? UNDER_WAY : outcomeOf(order);
  const pill = <Pill tone={tone} pulse={isActive(order)} label={t(`outcome.${name}`)} />;
  return <CardHeading icon={icon} tone={tone} title={order.storeName} meta={meta} trailing={pill} />;
}
