import { SegmentedControl, SimpleGrid } from '@mantine/core';
import { PAY_IN_STATUSES } from '@sekka/core/contract/payIns.js';
import { useTranslation } from 'react-i18next';
import { IoReceiptOutline } from 'react-icons/io5';
import { EmptyState, LoadMore, PageHeader, Panel, QueryView } from '../../components/index.js';
import { usePagedQuery, useUrlParam } from '../../hooks/index.js';
import { ReceiptCard } from './ReceiptCard.jsx';

export function Page() {
  const { t } = useTranslation('receipts');
  const [status, setStatus] = useUrlParam('status', 'waiting');
  const payIns = usePagedQuery('opsListPayIns', { query: { status } }, { refreshOn: ['pay_in'] });
  const statuses = PAY_IN_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }));

  const cards = (
    <SimpleGrid cols={{ base: 1, sm: 2, lg: 3, xl: 4 }}>
      {payIns.items.map((payIn) => (
        <ReceiptCard key={payIn.id} payIn={payIn} />
      ))}
    </SimpleGrid>
  );
  const nothing = (
    <Panel>
      <EmptyState icon={IoReceiptOutline} title={t('empty.title')} text={t('empty.text')} />
    </Panel>
  );

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <SegmentedControl aria-label={t('status')} data={statuses} value={status} onChange={setStatus} />
      </PageHeader>
      <QueryView query={payIns}>{() => (payIns.items.length ? cards : nothing)}</QueryView>
      <LoadMore query={payIns} />
    </>
  );
}
