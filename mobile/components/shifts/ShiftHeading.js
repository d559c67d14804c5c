import { MINUTE } from '@sekka/core/rules/time.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../hooks/useToday.js';
import { CardHeading } from '../ui/index.js';

function lookAt(hour) {
  if (hour < 5 || hour >= 18) return { icon: 'moon', tone: 'info' };
  return hour < 12 ? { icon: 'partly-sunny', tone: 'warning' } : { icon: 'sunny', tone: 'accent' };
}

/** A shift's hours over its day and length. */
export function ShiftHeading({ shift: { start, end }, trailing }) {
  const format = useFormat();
  const today = useToday();
  const length = format.duration((Date.parse(end) - Date.parse(start)) / MINUTE);
  return (
    <CardHeading
      {...lookAt(format.calendar.timeOf(start).hour)}
      title={format.timeRange(start, end)}
      meta={`${format.day(start, today)} · ${length}`}
      trailing={trailing}
    />
  );
}
