import { Progress, Text, UnstyledButton } from '@mantine/core';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/index.js';
import classes from './shifts.module.css';

function ShiftTile({ shift, chosen, onChoose }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const { id, start, end, booked, capacity } = shift;
  return (
    <UnstyledButton className={classes.tile} aria-pressed={chosen} onClick={() => onChoose(id)}>
      <Text size="xs" fw={800}>
        {format.timeRange(start, end)}
      </Text>
      <Text size="xs">{format.money(shift.guaranteedMinEgp)}</Text>
      <Progress aria-hidden size="sm" my={6} value={(100 * booked) / capacity} />
      <Text size="xs">{t('bookedOf', { booked, capacity })}</Text>
    </UnstyledButton>
  );
}

export function WeekGrid({ firstDate, shifts, chosenId, onChoose }) {
  const format = useFormat();
  const column = (date) => (
    <div key={date} className={classes.day}>
      <Text size="sm" fw={700}>
        {format.day(date)}
      </Text>
      {shifts
        .filter(({ start }) => format.calendar.dateOf(start) === date)
        .map((shift) => (
          <ShiftTile key={shift.id} shift={shift} chosen={shift.id === chosenId} onChoose={onChoose} />
        ))}
    </div>
  );
  return (
    <div className={classes.week}>{Array.from({ length: 7 }, (_, ahead) => column(shiftDate(firstDate, ahead)))}</div>
  );
}
