import { Button, Group, Radio, Text, TextInput } from '@mantine/core';
import { TRANSFER_RESULTS } from '@sekka/core/contract/transfers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptainLink, FormDialog, Money, PagedTable, StatusBadge, UserText } from '../../components/index.js';
import { useFormat, usePagedQuery, useStaff } from '../../hooks/index.js';

const TONES = { requested: 'warning', processing: 'info', paid: 'success', failed: 'danger' };

const WithNote = ({ note, children }) => (
  <>
    {children}
    <Text c="dimmed" size="xs">
      <UserText>{note}</UserText>
    </Text>
  </>
);

function ResultDialog({ transfer, onClose }) {
  const { t } = useTranslation('payouts');
  const format = useFormat();
  return (
    <FormDialog
      route="opsRecordTransferResult"
      request={{ params: { id: transfer.id } }}
      title={t('result.title', {
        amount: format.money(transfer.amountEgp),
        name: transfer.captainName ?? t('unnamed'),
      })}
      hint={t('result.hint')}
      initialValues={{ status: '', reference: '', reason: '' }}
      done={t('saved')}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Radio.Group label={t('status')} {...form.getInputProps('status')}>
            <Group my="xs">
              {TRANSFER_RESULTS.map((value) => (
                <Radio key={value} value={value} label={t(`state.${value}`)} />
              ))}
            </Group>
          </Radio.Group>
          <TextInput
            dir="ltr"
            label={t('result.reference')}
            description={t('optional')}
            {...form.getInputProps('reference')}
          />
          {form.values.status === 'failed' && (
            <TextInput
              dir="auto"
              label={t('reason')}
              description={t('result.reasonHint')}
              {...form.getInputProps('reason')}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}

export function TransferTable({ query }) {
  const { t } = useTranslation('payouts');
  const format = useFormat();
  const mayRecord = useStaff().can('opsRecordTransferResult');
  const [deciding, setDeciding] = useState(null);
  const transfers = usePagedQuery('opsListTransfers', { query }, { refreshOn: ['transfers'] });

  const captainOf = ({ captainId, captainName }) => <CaptainLink id={captainId} name={captainName} />;
  const dueOf = ({ kind, arrivesOn }) => <WithNote note={t(`kind.${kind}`)}>{format.day(arrivesOn)}</WithNote>;
  const destinationOf = ({ destination: { kind, bankName, masked }, failedLastTime, settledAt }) => (
    <>
      <WithNote note={bankName ?? t(`method.${kind}`)}>{masked && format.ltr(masked)}</WithNote>
      {failedLastTime && !settledAt && <StatusBadge tone="warning">{t('failedLastTime')}</StatusBadge>}
    </>
  );
  const statusOf = ({ status }) => <StatusBadge tone={TONES[status]}>{t(`state.${status}`)}</StatusBadge>;
  const resultOf = (transfer) =>
    transfer.settledAt || !mayRecord ? (
      <WithNote note={transfer.failureReason}>
        <UserText>{transfer.reference}</UserText>
      </WithNote>
    ) : (
      <Button variant="default" size="xs" onClick={() => setDeciding(transfer)}>
        {t('result.action')}
      </Button>
    );

  return (
    <>
      <PagedTable
        query={transfers}
        empty={{ title: t('empty.title'), text: t('empty.text') }}
        columns={[
          { accessor: 'captainName', title: t('captain'), render: captainOf, hidden: Boolean(query.captainId) },
          { accessor: 'amountEgp', title: t('amount'), render: ({ amountEgp }) => <Money egp={amountEgp} /> },
          { accessor: 'destination', title: t('to'), render: destinationOf },
          { accessor: 'arrivesOn', title: t('due'), render: dueOf },
          { accessor: 'batchNumber', title: t('batch') },
          { accessor: 'status', title: t('status'), render: statusOf },
          { accessor: 'id', title: t('result.column'), render: resultOf },
        ]}
      />
      {deciding && <ResultDialog transfer={deciding} onClose={() => setDeciding(null)} />}
    </>
  );
}
