import { useEffect, useEffectEvent } from 'react';
import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useLive } from '../useAppData.js';
import { useToday } from '../useToday.js';

/** Gives what reads Home again, and calls it when Cairo's date changes, since the day's figures then start over. */
export function useHomeRefresh() {
  const { live, queries } = useServices();
  const { calendar } = useFormat();
  const readOn = useLive(({ updatedAt }) => updatedAt && calendar.dateOf(updatedAt));
  const today = useToday();
  const isFromAnotherDay = Boolean(readOn) && readOn !== today;

  const refresh = () => Promise.all([live.refresh(), queries.client.refetchQueries({ type: 'active' })]);
  const startNewDay = useEffectEvent(refresh);

  useEffect(() => {
    if (isFromAnotherDay) startNewDay();
  }, [isFromAnotherDay]);

  return refresh;
}
