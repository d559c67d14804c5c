import { shiftDate, weekdayOf } from '@sekka/core/rules/time.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TripCard } from '../../components/trips/TripCard.js';
import { WeekCard } from '../../components/trips/WeekCard.js';
import { EmptyState, Header, PagedList, Screen, SectionTitle } from '../../components/ui/index.js';
import { byDay, rowTypeOf } from '../../components/wallet/byDay.js';
import { useFormat } from '../../context/FormatContext.js';
import { countedAt, useTrips, useWeekEarnings } from '../../hooks/trips/useTrips.js';
import { useToday } from '../../hooks/useToday.js';

/** The chosen day, or else the chosen week from its Sunday. */
function datesOf({ weeksAgo, day }, today) {
  const sunday = shiftDate(today, -weekdayOf(today) - 7 * weeksAgo);
  return { from: day ?? sunday, to: day ?? shiftDate(sunday, 6) };
}

function emptyWordsFor({ weeksAgo, day }, week) {
  if (day) return 'emptyDay';
  return weeksAgo || week?.hasEarlier ? 'emptyWeek' : 'empty';
}

export function TripsScreen({ navigation }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const today = useToday();
  const [period, setPeriod] = useState({ weeksAgo: 0, day: null });
  const week = useWeekEarnings(period.weeksAgo);
  const trips = useTrips(datesOf(period, today));
  const empty = emptyWordsFor(period, week.data);
  const toRows = useCallback((orders) => byDay(orders, (order) => format.calendar.dateOf(countedAt(order))), [format]);

  return (
    <Screen scroll={false} header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <PagedList
        query={trips}
        toRows={toRows}
        getItemType={rowTypeOf}
        header={<WeekCard query={week} period={period} today={today} onChoose={setPeriod} />}
        empty={<EmptyState compact title={t(`${empty}.title`)} text={t(`${empty}.text`)} />}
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
