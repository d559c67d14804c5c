import { shiftDemand } from '@sekka/core/rules/dispatch/demand.js';
import { weekdayOf } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { EmptyState, Hint, QueryView } from '../ui/index.js';
import { BusyHours } from './BusyHours.js';
import { DayStrip } from './DayStrip.js';
import { BookingCard, ShiftCard } from './ShiftCard.js';

export function ShiftCalendar({ query, today, days, day, choose, weekdays, onOpen }) {
  const { t } = useTranslation('shifts');
  const { calendar } = useFormat();
  const rates = weekdays[weekdayOf(day.date)];
  const emptiness = days.some(({ slots }) => slots.length) ? 'emptyDay' : 'emptyWeek';

  const cardOf = ({ shift, booking }) =>
    booking ? (
      <BookingCard key={shift.id} booking={booking} onOpen={onOpen} />
    ) : (
      <ShiftCard key={shift.id} shift={shift} demand={shiftDemand(weekdays, shift, calendar)} />
    );

  return (
    <>
      <DayStrip days={days} today={today} value={day.date} onChange={choose} />
      <QueryView
        query={query}
        isEmpty={() => !day.slots.length}
        empty={<EmptyState icon="calendar" title={t(`${emptiness}.title`)} text={t(`${emptiness}.text`)} />}
      >
        {() => day.slots.map(cardOf)}
      </QueryView>
      {day.slots.length > 0 && <Hint variant="caption">{t('conditions.explained')}</Hint>}
      {rates && <BusyHours date={day.date} rates={rates} />}
    </>
  );
}
