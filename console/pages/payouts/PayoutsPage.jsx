import { Button, FileButton, SegmentedControl, SimpleGrid } from '@mantine/core';
import { TRANSFER_STATUSES } from '@sekka/core/contract/transfers.js';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBusiness, IoCalendar, IoCloudUploadOutline, IoDownloadOutline, IoHourglass } from 'react-icons/io5';
import { confirm, PageHeader, Panel, QueryView, StatTile } from '../../components/index.js';
import { useApiMutation, useApiQuery, useFormat, useUrlParam } from '../../hooks/index.js';
import { saveFile } from '../../utils/saveFile.js';
import { Batches } from './Batches.jsx';
import { ImportDialog } from './ImportDialog.jsx';
import { TransferTable } from './TransferTable.jsx';

function ExportButton({ waiting }) {
  const { t } = useTranslation('payouts');
  const download = useApiMutation('opsGetPayoutFile', { onSuccess: saveFile });
  const create = useApiMutation('opsCreatePayoutBatch', { onSuccess: ({ id }) => download.mutate({ params: { id } }) });

  async function start() {
    const title = t('export.question', { count: Math.min(waiting, LIMITS.batchTransfers) });
    if (await confirm({ title, text: t('export.text'), confirmLabel: t('export.confirm') })) create.mutate({});
  }

  return (
    <Button
      leftSection={<IoDownloadOutline size={20} />}
      disabled={!waiting}
      loading={create.isPending || download.isPending}
      onClick={start}
    >
      {t('export.action')}
    </Button>
  );
}

function ImportButton() {
  const { t } = useTranslation('payouts');
  const forgetFile = useRef(null);
  const preview = useApiMutation('opsPreviewPayoutResults');

  function read(file) {
    if (file) preview.mutate({ file });
    // The input is reset so that the same file can be chosen again after it has been corrected.
    forgetFile.current();
  }

  return (
    <>
      <FileButton accept=".csv,.tsv,.txt" resetRef={forgetFile} onChange={read}>
        {(props) => (
          <Button
            variant="default"
            leftSection={<IoCloudUploadOutline size={20} />}
            loading={preview.isPending}
            {...props}
          >
            {t('import.action')}
          </Button>
        )}
      </FileButton>
      {preview.data && <ImportDialog file={preview.variables.file} report={preview.data} onClose={preview.reset} />}
    </>
  );
}

function Transfers() {
  const { t } = useTranslation('payouts');
  const [filter, setFilter] = useUrlParam('status', 'all');
  const filters = ['all', ...TRANSFER_STATUSES].map((value) => ({ value, label: t(`state.${value}`) }));
  return (
    <Panel
      title={t('transfers')}
      actions={<SegmentedControl aria-label={t('status')} data={filters} value={filter} onChange={setFilter} />}
    >
      <TransferTable query={{ status: TRANSFER_STATUSES.find((status) => status === filter) }} />
    </Panel>
  );
}

export function Page() {
  const { t } = useTranslation('payouts');
  const format = useFormat();
  const overview = useApiQuery('opsGetPayouts', {}, { refreshOn: ['transfers'] });

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <ImportButton />
        <ExportButton waiting={overview.data?.requested.count} />
      </PageHeader>
      <QueryView query={overview}>
        {({ requested, processing, nextPayoutAt }) => (
          <SimpleGrid cols={{ base: 1, md: 3 }}>
            <StatTile
              icon={IoHourglass}
              tone="warning"
              label={t('toExport', { number: format.number(requested.count) })}
            >
              {format.money(requested.totalEgp)}
            </StatTile>
            <StatTile icon={IoBusiness} tone="info" label={t('atBank', { number: format.number(processing.count) })}>
              {format.money(processing.totalEgp)}
            </StatTile>
            <StatTile icon={IoCalendar} label={t('nextRun', { time: format.time(nextPayoutAt) })}>
              {format.day(nextPayoutAt)}
            </StatTile>
          </SimpleGrid>
        )}
      </QueryView>
      <Batches />
      <Transfers />
    </>
  );
}
