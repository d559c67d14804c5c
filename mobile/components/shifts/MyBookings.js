import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveBookings, usePastBookings } from '../../hooks/shifts/useBookings.js';
import { EmptyState, PagedList } from '../ui/index.js';
import { BookingCard } from './ShiftCard.js';

/** Those to come, soonest first, and then the past ones. */
export function MyBookings({ onOpen, onBrowse }) {
  const { t } = useTranslation('shifts');
  const live = useLiveBookings();
  const past = usePastBookings();
  const coming = live.data?.items;
  const toRows = useCallback((over) => [...(coming ?? []).filter((row) => !isAmong(over, row)), ...over], [coming]);
  const browse = { label: t('noBookings.action'), onPress: onBrowse };

  return (
    <PagedList
      query={past}
      toRows={toRows}
      onRefresh={() => Promise.all([live.refetch(), past.refetch()])}
      renderItem={({ item }) => <BookingCard booking={item} onOpen={onOpen} />}
      empty={<EmptyState icon="calendar" title={t('noBookings.title')} text={t('noBookings.text')} action={browse} />}
    />
  );
}

// The two lists are read apart, so a booking that has just closed can be in both for a moment.
const isAmong = (bookings, { id }) => bookings.some((booking) => booking.id === id);
