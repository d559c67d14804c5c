import { SegmentedControl } from '@mantine/core';
import { CashDifference } from '@sekka/core/contract/ops/orders.js';
import { useTranslation } from 'react-i18next';
import { PageHeader, Panel } from '../../components/index.js';
import { useUrlParam } from '../../hooks/index.js';
import { CashTable } from './CashTable.jsx';

export function Page() {
  const { t } = useTranslation('cash');
  const [status, setStatus] = useUrlParam('status', 'open');
  const statuses = CashDifference.shape.status.options.map((value) => ({ value, label: t(`statuses.${value}`) }));
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <SegmentedControl aria-label={t('status')} data={statuses} value={status} onChange={setStatus} />
      </PageHeader>
      <Panel>
        <CashTable query={{ status }} />
      </Panel>
    </>
  );
}
