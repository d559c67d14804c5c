import { Badge } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import classes from './parts.module.css';

export const TONES = {
  orderStatus: {
    offered: 'warning',
    accepted: 'info',
    at_store: 'info',
    picked_up: 'accent',
    at_customer: 'accent',
    no_answer_wait: 'warning',
    returning: 'warning',
    delivered: 'success',
    cancelled: 'danger',
  },
  captainStatus: { under_review: 'warning', approved: 'success', rejected: 'danger', suspended: 'danger' },
  availability: { online: 'success', on_break: 'warning', on_delivery: 'info' },
};

/** A pill with a `tone` and words of its own, or the `value` of a shared enum: `kind="orderStatus"`. */
export function StatusBadge({ kind, value, tone = TONES[kind]?.[value] ?? 'neutral', children }) {
  const { t } = useTranslation();
  return (
    <Badge variant="light" size="lg" fz="xs" color={tone} leftSection={<span className={classes.dot} />}>
      {children ?? t(`${kind}.${value}`)}
    </Badge>
  );
}
