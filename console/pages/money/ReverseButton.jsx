import { Button, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/index.js';
import { useApiQuery, useFormat, useStaff } from '../../hooks/index.js';
import { useBalanceAfter } from './useBalanceAfter.js';

function ReverseDialog({ deposit: { id, amountEgp }, balanceEgp, onClose }) {
  const { t } = useTranslation('money');
  const { after } = useBalanceAfter(balanceEgp);
  return (
    <FormDialog
      route="opsReverseDeposit"
      request={{ params: { id } }}
      title={t('reverse.title', { amount: useFormat().money(amountEgp) })}
      hint={`${after(-amountEgp)} ${t('reverse.hint')}`}
      submitLabel={t('reverse.action')}
      done={t('reverse.done')}
      tone="danger"
      initialValues={{ note: '' }}
      onClose={onClose}
    >
      {(form) => <Textarea dir="auto" label={t('note')} description={t('optional')} {...form.getInputProps('note')} />}
    </FormDialog>
  );
}

/** For a deposit's row in the ledger. */
export function ReverseButton({ deposit }) {
  const { t } = useTranslation('money');
  const [isOpen, { open, close }] = useDisclosure();
  const { data: captain } = useApiQuery('opsGetCaptain', { params: { id: deposit.captainId } }, { enabled: isOpen });
  if (!useStaff().can('opsReverseDeposit')) return null;
  return (
    <>
      <Button size="xs" variant="default" onClick={open}>
        {t('reverse.action')}
      </Button>
      {isOpen && captain && <ReverseDialog deposit={deposit} balanceEgp={captain.balanceEgp} onClose={close} />}
    </>
  );
}
