import { Alert, Button, Group, Textarea } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CaptainLink,
  confirm,
  Fact,
  Facts,
  FormDialog,
  Money,
  Panel,
  PrivatePhoto,
  UserText,
  When,
} from '../../components/index.js';
import { useApiMutation, useFormat } from '../../hooks/index.js';
import { DepositDialog, useDepositQuestion } from './DepositButton.jsx';

function Decisions({ payIn: { id, amountEgp, balanceEgp } }) {
  const { t } = useTranslation('receipts');
  const { money } = useFormat();
  const [dialog, setDialog] = useState(null);
  const confirming = useApiMutation('opsConfirmPayIn', { done: t('money:deposit.done') });
  const question = useDepositQuestion()(balanceEgp, amountEgp);
  const shared = { request: { params: { id } }, onClose: () => setDialog(null) };

  async function accept() {
    if (!question || (await confirm(question))) confirming.mutate(shared.request);
  }

  return (
    <>
      <Button mt="auto" loading={confirming.isPending} onClick={accept}>
        {t('accept', { amount: money(amountEgp) })}
      </Button>
      <Group grow gap="xs" mt={-6}>
        <Button size="xs" variant="default" onClick={() => setDialog('amount')}>
          {t('otherAmount')}
        </Button>
        <Button size="xs" variant="default" onClick={() => setDialog('reject')}>
          {t('reject.action')}
        </Button>
      </Group>
      {dialog === 'amount' && (
        <DepositDialog
          route="opsConfirmPayIn"
          balanceEgp={balanceEgp}
          receiptHint={t('optional')}
          initialValues={{ amountEgp, receipt: '' }}
          toBody={(values) => ({ ...values, receipt: values.receipt || undefined })}
          {...shared}
        />
      )}
      {dialog === 'reject' && (
        <FormDialog
          route="opsRejectPayIn"
          title={t('reject.title')}
          submitLabel={t('reject.action')}
          done={t('reject.done')}
          tone="danger"
          initialValues={{ reason: '' }}
          {...shared}
        >
          {(form) => (
            <Textarea
              dir="auto"
              label={t('reason')}
              description={t('money:noteHint')}
              {...form.getInputProps('reason')}
            />
          )}
        </FormDialog>
      )}
    </>
  );
}

export function ReceiptCard({ payIn }) {
  const { t } = useTranslation('receipts');
  const { id, captainId, captainName, balanceEgp, reason, status } = payIn;
  return (
    <Panel aria-label={captainName}>
      <Group justify="space-between" gap="xs">
        <CaptainLink id={captainId} name={captainName} />
        <Money egp={payIn.amountEgp} fz="h3" fw={800} />
      </Group>
      <PrivatePhoto route="opsGetPayInPhoto" params={{ id }} label={t('photo')} height={180} />
      <Facts>
        <Fact label={t('sent')}>
          <When at={payIn.createdAt} />
        </Fact>
        <Fact label={t('reference')}>{payIn.reference}</Fact>
        <Fact label={t(balanceEgp < 0 ? 'captains:owes' : 'captains:balance')}>
          <Money egp={Math.abs(balanceEgp)} />
        </Fact>
        <Fact label={t('reason')}>{reason && <UserText>{reason}</UserText>}</Fact>
      </Facts>
      {payIn.mayBeRepeat && (
        <Alert color="warning" p="xs">
          {t('mayBeRepeat')}
        </Alert>
      )}
      {status === 'waiting' && <Decisions payIn={payIn} />}
    </Panel>
  );
}
