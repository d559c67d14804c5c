import { expectedTimes } from '@sekka/core/rules/orders/orderTimes.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useCaptain, useConfig } from '../useAppData.js';
import { useServerTime } from '../useCountdown.js';
import { useToday } from '../useToday.js';
import { usePosition } from './usePosition.js';

/** Gives a function that words an instant as a time of day, with its day unless that is today. */
export function useClockTime() {
  const format = useFormat();
  const today = useToday();
  return (instant) =>
    format.calendar.dateOf(instant) === today ? format.time(instant) : format.dateTime(instant, today);
}

/**
 * When the order is `ready`, while it is still to be picked up, and when it is `promised`, in words. They are times of
 * day, as a countdown would hurry a rider.
 */
export function useOrderTimes({ readyAt, deliverBy, pickedUpAt, closedAt }) {
  const { t } = useTranslation('delivery');
  const clockTime = useClockTime();
  return {
    ready: readyAt && !pickedUpAt && !closedAt ? t('times.ready', { time: clockTime(readyAt) }) : null,
    promised: deliverBy && t('times.promised', { time: clockTime(deliverBy) }),
  };
}

/** The minutes that the order should take from accepting it to handing it over, with both stops and any wait. */
export function useTripMinutes(order) {
  const { vehicleType } = useCaptain();
  const config = useConfig();
  const position = usePosition();
  return useServerTime((now) => {
    const { freeAt } = expectedTimes(order, { position, vehicleType }, config, now);
    return Math.round((freeAt - new Date(order.acceptedAt ?? now)) / MINUTE);
  });
}
