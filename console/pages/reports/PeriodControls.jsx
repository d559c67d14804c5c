import { Group, SegmentedControl } from '@mantine/core';
import { errorMessage } from '@sekka/core/contract/index.js';
import { useTranslation } from 'react-i18next';
import { AreaFilter, DateFilter } from '../../components/index.js';
import { spansUpTo } from './usePeriod.js';

/** Its props are what `usePeriod` gives. */
export function PeriodControls({ today, period: { from, to, areaId }, problem, setFrom, setTo, setAreaId }) {
  const { t, i18n } = useTranslation('reports');
  const spans = spansUpTo(today);
  const choices = Object.keys(spans).map((value) => ({ value, label: t(`spans.${value}`) }));
  const chosen = Object.keys(spans).find((name) => spans[name].from === from && spans[name].to === to);

  function choose(name) {
    setFrom(spans[name].from);
    setTo(spans[name].to);
  }

  return (
    <Group gap="xs" align="flex-start">
      <SegmentedControl aria-label={t('span')} data={choices} value={chosen ?? ''} onChange={choose} />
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
