import '@mantine/charts/styles.layer.css';
import { AreaChart, BarChart } from '@mantine/charts';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useFormat } from '../../hooks/index.js';
import { ordersBehind } from './usePeriod.js';

const COLORS = { delivered: 'accent', returned: 'info', cancelled: 'outline', lost: 'second' };

/** What both charts share. Time runs the way the language reads, and a click on a day opens its orders. */
function useDayChart(days, period) {
  const { i18n } = useTranslation();
  const format = useFormat();
  const navigate = useNavigate();
  const isRtl = i18n.dir() === 'rtl';

  function openDay({ activeIndex }) {
    const date = days[activeIndex]?.date;
    if (date) navigate(ordersBehind({ ...period, from: date, to: date }));
  }

  return {
    dir: 'ltr',
    data: days.map((day) => ({ ...day, label: days.length > 7 ? format.date(day.date) : format.day(day.date) })),
    dataKey: 'label',
    gridColor: 'var(--track)',
    textColor: 'var(--quiet)',
    xAxisProps: { reversed: isRtl, minTickGap: 16 },
    yAxisProps: { orientation: isRtl ? 'right' : 'left', allowDecimals: false, tickFormatter: format.number },
    openDay,
  };
}

export function OrdersChart({ days, period }) {
  const { t } = useTranslation('reports');
  const { openDay, ...chart } = useDayChart(days, period);
  const series = Object.entries(COLORS).map(([name, color]) => ({
    name,
    label: t(`figures.${name}`),
    color: `var(--${color})`,
  }));
  return (
    <BarChart
      {...chart}
      h={280}
      type="stacked"
      series={series}
      withLegend
      maxBarWidth={44}
      barChartProps={{ onClick: openDay }}
    />
  );
}

export function PayChart({ days, period }) {
  const { t } = useTranslation('reports');
  const { money } = useFormat();
  const { openDay, ...chart } = useDayChart(days, period);
  const series = [{ name: 'captainPayEgp', label: t('figures.captainPayEgp'), color: 'var(--accent)' }];
  return (
    <AreaChart
      {...chart}
      h={150}
      series={series}
      valueFormatter={money}
      curveType="linear"
      withDots={days.length < 32}
      areaChartProps={{ onClick: openDay }}
    />
  );
}
