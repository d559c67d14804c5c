import { Button, SegmentedControl } from '@mantine/core';
import { ORDER_STATUSES } from '@sekka/core/contract/enums.js';
import { ORDER_FLAGS, ORDER_OUTCOMES } from '@sekka/core/contract/ops/orders.js';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoSearch } from 'react-icons/io5';
import { Link } from 'react-router';
import { DateFilter, Filters, FilterSelect, PageHeader, Panel } from '../../components/index.js';
import { useListFilters } from '../../components/useListFilters.jsx';
import { useStaff, useUrlParam } from '../../hooks/index.js';
import { ExportButton } from '../reports/ExportButton.jsx';
import { OrderTable } from './OrderTable.jsx';

export function OrderList() {
  const { t } = useTranslation('orders');
  const { search, status, areaId, controls } = useListFilters(t('search'), 'orderStatus', [...ORDER_STATUSES, 'lost']);
  const [flag, setFlag] = useUrlParam('flag');
  const [from, setFrom] = useUrlParam('from');
  const [to, setTo] = useUrlParam('to');
  const [dated, setDated] = useUrlParam('dated', 'posted');

  const filters = {
    q: search,
    areaId,
    flag,
    from,
    to,
    [ORDER_OUTCOMES.includes(status) ? 'outcome' : 'status']: status,
  };
  const noMatch = Object.values(filters).some(Boolean) && {
    icon: IoSearch,
    title: t('noMatch.title'),
    text: t('noMatch.text'),
  };
  const named = (end) => ({ 'aria-label': t(`filters.${end}`), placeholder: t(`filters.${end}`), radius: 'xl' });

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <ExportButton route="opsExportOrders" query={{ ...filters, dated }}>
          {t('reports:exports.these')}
        </ExportButton>
        {useStaff().can('opsCreateOrder') && (
          <Button component={Link} to="/orders/new" leftSection={<IoAdd size={20} />}>
            {t('create.title')}
          </Button>
        )}
      </PageHeader>
      <Panel>
        <Filters>
          {controls}
          <FilterSelect
            label={t('filters.flag')}
            all={t('filters.flaggedOrNot')}
            values={['any', ...ORDER_FLAGS]}
            wordsOf={(each) => t(`flags.${each}`)}
            value={flag}
            onChange={setFlag}
          />
          <DateFilter {...named('from')} value={from} onChange={setFrom} />
          <DateFilter
            {...named('to')}
            value={to}
            onChange={setTo}
            error={from && to && to < from && t('filters.endsFirst')}
          />
          {(from || to) && (
            <SegmentedControl
              flex="none"
              aria-label={t('filters.dated')}
              data={['posted', 'closed'].map((value) => ({ value, label: t(`filters.${value}`) }))}
              value={dated}
              onChange={setDated}
            />
          )}
        </Filters>
        <OrderTable query={{ ...filters, dated }} empty={noMatch} />
      </Panel>
    </>
  );
}
