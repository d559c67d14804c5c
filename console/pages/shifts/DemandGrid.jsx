import { Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/index.js';
import { useApiQuery, useFormat } from '../../hooks/index.js';
import classes from './demandGrid.module.css';

/** Egypt's week starts on Saturday. Each weekday is given with a date that falls on it, which the formats need. */
const WEEK = [6, 0, 1, 2, 3, 4, 5].map((weekday) => ({ weekday, date: `2023-01-0${weekday + 1}` }));
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const COVERS = ['short', 'tight', 'enough', 'spare'];

export const useDemandGrid = ({ from, to, areaId }) =>
  useApiQuery('opsGetDemandGrid', { query: { from, to, areaId: areaId || undefined } }, { live: false });

function coverOf({ orders, captains }, ordersPerCaptainHour) {
  const load = orders / (captains * ordersPerCaptainHour);
  if (load > 1.5) return 'short';
  if (load > 1) return 'tight';
  return load >= 0.5 ? 'enough' : 'spare';
}

const isActive = (cell) => cell?.orders > 0 || cell?.captains > 0;

function Grid({ weekdays, ordersPerCaptainHour }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const hours = HOURS.filter((hour) => weekdays.some((cells) => isActive(cells[hour])));
  if (!hours.length)
    return (
      <Text c="dimmed" size="sm">
        {t('grid.empty')}
      </Text>
    );

  const figure = (value) => format.number(value < 10 ? value : Math.round(value));
  function cellOf(weekday, hour) {
    const cell = weekdays[weekday][hour];
    if (!isActive(cell)) return <td key={hour} />;
    const cover = coverOf(cell, ordersPerCaptainHour);
    return (
      <td key={hour} data-cover={cover} title={`${t(`grid.cover.${cover}`)}. ${t('grid.cell', cell)}`}>
        <b>{figure(cell.orders)}</b>
        {figure(cell.captains)}
      </td>
    );
  }

  return (
    <Stack gap={6}>
      <div className={classes.scroller} tabIndex={0} role="group" aria-label={t('grid.title')}>
        <table className={classes.grid}>
          <thead>
            <tr>
              <td />
              {hours.map((hour) => (
                <th key={hour} scope="col">
                  {format.hour(hour)}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {WEEK.map(({ weekday, date }) => (
              <tr key={weekday}>
                <th scope="row">{format.weekdayShort(date)}</th>
                {hours.map((hour) => cellOf(weekday, hour))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      <Group justify="space-between" gap="xs">
        <Text c="dimmed" size="xs">
          {t('grid.key')}
        </Text>
        <Group gap={4}>
          {COVERS.map((cover) => (
            <span key={cover} className={classes.swatch} data-cover={cover}>
              {t(`grid.cover.${cover}`)}
            </span>
          ))}
        </Group>
      </Group>
    </Stack>
  );
}

/** Mean orders against captains online, by weekday and hour, between two Cairo dates. With no `areaId` it shows them all. */
export function DemandGrid(range) {
  const query = useDemandGrid(range);
  return <QueryView query={query}>{() => <Grid {...query.data} />}</QueryView>;
}
