import { MINUTE } from '@sekka/core/rules/time.js';
import { useFormat } from '../../context/FormatContext.js';
import { useToday } from '../../hooks/useToday.js';
import { Column, Hint, Row, Text } from '../ui/index.js';

/** A shift's hours and a `pill`, over its day, its length and a `remark`. */
export function ShiftHeading({ shift: { start, end }, pill, remark, trailing }) {
  const format = useFormat();
  const today = useToday();
  const length = format.duration((Date.parse(end) - Date.parse(start)) / MINUTE);
  return (
    <Row gap="sm">
      <Column grow gap="xxs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong">{format.timeRange(start, end)}</Text>
          {pill}
        </Row>
        <Hint variant="caption">{[format.day(start, today), length, remark].filter(Boolean).join(' · ')}</Hint>
      </Column>
      {trailing}
    </Row>
  );
}
