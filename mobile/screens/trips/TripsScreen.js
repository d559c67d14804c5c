import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TripCard } from '../../components/trips/TripCard.js';
import { WeekCard } from '../../components/trips/WeekCard.js';
import { EmptyState, Header, PagedList, Screen, SectionTitle } from '../../components/ui/index.js';
import { byDay, rowTypeOf } from '../../components/wallet/byDay.js';
import { useFormat } from '../../context/FormatContext.js';
import { useTrips, useWeekEarnings } from '../../hooks/trips/useTrips.js';
import { useToday } from '../../hooks/useToday.js';

export function TripsScreen({ navigation }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const today = useToday();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const week = useWeekEarnings(weeksAgo);
  const trips = useTrips();
  const toRows = useCallback(
    (orders) => byDay(orders, ({ acceptedAt }) => format.calendar.dateOf(acceptedAt)),
    [format],
  );

  return (
    <Screen scroll={false} header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <PagedList
        query={trips}
        toRows={toRows}
        getItemType={rowTypeOf}
        header={<WeekCard query={week} weeksAgo={weeksAgo} today={today} onMove={setWeeksAgo} />}
        empty={<EmptyState compact title={t('empty.title')} text={t('empty.text')} />}
        onRefresh={() => Promise.all([week.refetch(), trips.refetch()])}
        renderItem={({ item: { day, record } }) =>
          day ? (
            <SectionTitle title={format.day(day, today)} />
          ) : (
            <TripCard order={record} onPress={() => navigation.navigate('Trip', { id: record.id })} />
          )
        }
      />
    </Screen>
  );
}
