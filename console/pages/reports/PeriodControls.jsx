import { Group, SegmentedControl } from '@mantine/core';
import { errorMessage } from '@sekka/core/contract/index.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { AreaFilter, DateFilter } from '../../components/index.js';

const SPANS = { today: 1, week: 7, fourWeeks: 28, year: 365 };

/** Its props are what `usePeriod` gives. */
export function PeriodControls({ today, period: { from, to, areaId }, problem, setFrom, setTo, setAreaId }) {
  const { t, i18n } = useTranslation('reports');
  const spans = Object.entries(SPANS).map(([name, days]) => ({
    value: shiftDate(today, 1 - days),
    label: t(`spans.${name}`),
  }));

  function upToToday(start) {
    setFrom(start);
    setTo(today);
  }

  return (
    <Group gap="xs" align="flex-start">
      <SegmentedControl aria-label={t('span')} data={spans} value={to === today ? from : ''} onChange={upToToday} />
      <DateFilter aria-label={t('orders:filters.from')} radius="xl" value={from} onChange={setFrom} />
      <DateFilter
        aria-label={t('orders:filters.to')}
        radius="xl"
        value={to}
        onChange={setTo}
        error={problem && errorMessage(problem, i18n.language)}
      />
      <AreaFilter value={areaId} onChange={setAreaId} />
    </Group>
  );
}
