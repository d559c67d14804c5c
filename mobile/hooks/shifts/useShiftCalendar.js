import { LIMITS } from '@sekka/core/rules/limits.js';
import { SHIFT_WINDOWS } from '@sekka/core/rules/shifts/shifts.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useEffect, useState } from 'react';
import { useFormat } from '../../context/FormatContext.js';
import { usePagedQuery } from '../usePagedQuery.js';
import { useToday } from '../useToday.js';
import { useLiveBookings } from './useBookings.js';

/** An area's coming shifts by Cairo date, each with the captain's booking if there is one, and the chosen day. */
export function useShiftCalendar(areaId) {
  const { calendar } = useFormat();
  const today = useToday();
  const [chosen, choose] = useState(null);
  const bookings = useLiveBookings();
  // The server knows the area; it is named here to give each area its own place in the cache.
  const query = usePagedQuery('listShifts', { query: { areaId, limit: LIMITS.pageRows } });

  const { fetchNextPage, hasNextPage, isFetching, isError } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetching, isError]);

  const slots = (query.data?.pages ?? [])
    .flatMap(({ items }) => items)
    .map((shift) => ({ shift, booking: bookings.data?.items.find(({ shiftId }) => shiftId === shift.id) }));
  // A shift that began last night and is still on belongs to today.
  const dateOf = ({ shift }) => (calendar.dateOf(shift.start) < today ? today : calendar.dateOf(shift.start));

  // Seven days of elapsed time reach into an eighth date, which shows once it has a shift.
  const days = Array.from({ length: SHIFT_WINDOWS.bookDays + 1 }, (_, ahead) => shiftDate(today, ahead))
    .map((date) => ({ date, slots: slots.filter((slot) => dateOf(slot) === date) }))
    .filter((day, ahead) => ahead < SHIFT_WINDOWS.bookDays || day.slots.length);
  const day = days.find(({ date }) => date === chosen) ?? days.find((each) => each.slots.length) ?? days[0];

  return { query, today, days, day, choose, refresh: () => Promise.all([query.refetch(), bookings.refetch()]) };
}
