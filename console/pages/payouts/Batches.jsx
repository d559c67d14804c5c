import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { confirm, Money, PagedTable, Panel, StatusBadge, UserText, When } from '../../components/index.js';
import { useApiMutation, useFormat, usePagedQuery } from '../../hooks/index.js';
import { saveFile } from '../../utils/saveFile.js';

function DownloadAgain({ batch }) {
  const { t } = useTranslation('payouts');
  const format = useFormat();
  const download = useApiMutation('opsGetPayoutFile', { onSuccess: saveFile });

  async function start() {
    const text = t('again.text', { name: batch.exportedBy, time: format.dateTime(batch.createdAt) });
    const question = { title: t('again.question', { number: batch.number }), confirmLabel: t('again.confirm') };
    if (await confirm({ ...question, text })) download.mutate({ params: { id: batch.id } });
  }

  return (
    <Button variant="default" size="xs" loading={download.isPending} onClick={start}>
      {t('again.action')}
    </Button>
  );
}

export function Batches() {
  const { t } = useTranslation('payouts');
  const format = useFormat();
  const batches = usePagedQuery('opsListPayoutBatches', { query: { limit: 5 } }, { refreshOn: ['transfers'] });
  if (batches.isSuccess && !batches.items.length) return null;

  const progressOf = ({ pendingCount }) => (
    <StatusBadge tone={pendingCount ? 'info' : 'success'}>
      {pendingCount ? t('batches.open', { number: format.number(pendingCount) }) : t('batches.closed')}
    </StatusBadge>
  );

  return (
    <Panel title={t('batches.title')}>
      <PagedTable
        query={batches}
        columns={[
          { accessor: 'number', title: t('batch') },
          { accessor: 'createdAt', title: t('batches.exported'), render: ({ createdAt }) => <When at={createdAt} /> },
          { accessor: 'exportedBy', title: t('batches.by'), render: (row) => <UserText>{row.exportedBy}</UserText> },
          { accessor: 'transfersCount', title: t('transfers'), render: (row) => format.number(row.transfersCount) },
          { accessor: 'totalEgp', title: t('total'), render: ({ totalEgp }) => <Money egp={totalEgp} /> },
          { accessor: 'pendingCount', title: t('status'), render: progressOf },
          {
            accessor: 'id',
            title: t('actions'),
            render: (row) => row.pendingCount > 0 && <DownloadAgain batch={row} />,
          },
        ]}
      />
    </Panel>
  );
}
