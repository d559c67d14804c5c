import { Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { PAY_KINDS } from '@sekka/core/contract/ops/reports.js';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PageHeader, Panel, QueryView } from '../../components/index.js';
import { useApiQuery, useFormat, useStaff } from '../../hooks/index.js';
import { DemandGrid } from '../shifts/DemandGrid.jsx';
import { AreaTable } from './AreaTable.jsx';
import { OrdersChart, PayChart } from './Charts.jsx';
import { Comparison } from './Comparison.jsx';
import { ExportButton } from './ExportButton.jsx';
import { Change, Figure } from './figures.jsx';
import { PeriodControls } from './PeriodControls.jsx';
import { usePeriod } from './usePeriod.js';

const HEADLINES = ['posted', 'delivered', 'returned', 'cancelled', 'lost'];
const TIMES = ['acceptMinutes', 'storeMinutes', 'doorMinutes', 'onlineHours', 'busyPct'];

function Headline({ name, report: { totals, before, isUnfinished }, period }) {
  const { t } = useTranslation('reports');
  return (
    <Panel role="group" aria-label={t(`figures.${name}`)} gap={0} p="md">
      <Text c="dimmed" size="xs" fw={600}>
        {t(`figures.${name}`)}
      </Text>
      <Group gap="0 8px" align="baseline" fz="h1" fw={800}>
        <Figure name={name} value={totals[name]} period={period} />
        <Change name={name} value={totals[name]} before={before[name]} isUnfinished={isUnfinished} />
      </Group>
      <Text c="dimmed" size="xs">
        {t('before')}: <Figure name={name} value={before[name]} period={{ ...period, ...before }} fw={700} />
      </Text>
    </Panel>
  );
}

function Report({ report, period, onArea }) {
  const { t } = useTranslation('reports');
  const shared = { report, period };
  const pay = [
    ...PAY_KINDS.map((kind) => ({
      name: 'captainPayEgp',
      label: t(`pay.${kind}`),
      read: ({ payEgp }) => payEgp[kind],
    })),
    { name: 'captainPayEgp', isTotal: true },
    { name: 'costPerOrderEgp', isTotal: true },
  ];
  return (
    <>
      <SimpleGrid cols={{ base: 2, md: 5 }}>
        {HEADLINES.map((name) => (
          <Headline key={name} name={name} {...shared} />
        ))}
      </SimpleGrid>
      <Panel title={t('orders.title')} hint={t('orders.hint')}>
        <OrdersChart days={report.days} period={period} />
      </Panel>
      {!period.areaId && (
        <Panel title={t('areas.title')} hint={t('areas.hint')}>
          <AreaTable areas={report.areas} period={period} onChoose={onArea} />
        </Panel>
      )}
      <SimpleGrid cols={{ base: 1, lg: 2 }}>
        <Stack>
          <Panel title={t('times.title')} hint={t('times.hint')}>
            <Comparison rows={TIMES.map((name) => ({ name }))} {...shared} />
          </Panel>
          <Panel title={t('pay.byDay')} flex={1}>
            <PayChart days={report.days} period={period} />
          </Panel>
        </Stack>
        <Panel title={t('pay.title')} hint={t('pay.hint')}>
          <Comparison rows={pay} {...shared} />
        </Panel>
      </SimpleGrid>
      <Panel title={t('demand')}>
        <DemandGrid {...period} />
      </Panel>
    </>
  );
}

function Exports({ period: { from, to } }) {
  const { t } = useTranslation('reports');
  if (!useStaff().can('opsExportLedger')) return null;
  return (
    <Panel title={t('exports.title')} hint={t('exports.hint')}>
      <Group gap="xs">
        <ExportButton route="opsExportLedger" query={{ from, to }}>
          {t('exports.ledger')}
        </ExportButton>
        <ExportButton route="opsExportOrders" query={{ from, to, dated: 'closed' }}>
          {t('exports.orders')}
        </ExportButton>
        <ExportButton route="opsExportBalances">{t('exports.balances')}</ExportButton>
        <ExportButton route="opsExportDebtors">{t('exports.debtors')}</ExportButton>
      </Group>
    </Panel>
  );
}

export function Page() {
  const { t } = useTranslation('reports');
  const { fullDate } = useFormat();
  const choice = usePeriod();
  const { period, problem } = choice;
  const options = { live: false, enabled: !problem, placeholderData: keepPreviousData };
  const report = useApiQuery('opsGetReport', { query: period }, options);
  const before = report.data?.before;
  const isUnfinished = period.to >= choice.today;

  return (
    <>
      <PageHeader
        title={t('title')}
        subtitle={
          before &&
          t(isUnfinished ? 'unfinished' : 'subtitle', {
            dates: [...new Set([before.from, before.to])].map((date) => fullDate(date)).join(' – '),
          })
        }
      />
      <PeriodControls {...choice} />
      {!problem && (
        <Stack opacity={report.isPlaceholderData ? 0.6 : 1}>
          <QueryView query={report}>
            {(data) => <Report report={{ ...data, isUnfinished }} period={period} onArea={choice.setAreaId} />}
          </QueryView>
          <Exports period={period} />
        </Stack>
      )}
    </>
  );
}
