import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Chips, Dot, Icon } from '../ui/index.js';

/** A tick beside a day that the captain has booked, and a dot beside one that has shifts. */
export function DayStrip({ days, today, value, onChange }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();

  function optionOf({ date, slots }) {
    const isBooked = slots.some(({ booking }) => booking);
    const mark = isBooked ? <Icon name="checkmark-circle" size={14} color="accent" /> : <Dot size={6} />;
    const said = [format.day(date, today), t('shiftCount', { count: slots.length }), isBooked && t('status.booked')];
    return {
      value: date,
      caption: format.weekdayShort(date),
      label: format.dayOfMonth(date),
      spoken: said.filter(Boolean).join('. '),
      mark: slots.length > 0 && mark,
    };
  }

  return <Chips bleed="lg" label={t('day')} options={days.map(optionOf)} value={value} onChange={onChange} />;
}
