import { Button, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { AmountField, FormDialog } from '../../components/index.js';
import { useFormat, useStaff } from '../../hooks/index.js';
import { useBalanceAfter, useBalanceWords } from './useBalanceAfter.js';

/** Gives the question to ask before a deposit that is more than the captain owes, and null for any other. */
export function useDepositQuestion() {
  const { t } = useTranslation('money');
  const { money } = useFormat();
  const inWords = useBalanceWords();
  return (balanceEgp, amountEgp) => {
    const figures = { amount: money(amountEgp), owed: money(Math.max(0, -balanceEgp)) };
    if (amountEgp <= -balanceEgp) return null;
    return {
      title: t('deposit.aboveDebt', figures),
      text: inWords(balanceEgp, amountEgp),
      confirmLabel: t('deposit.confirm', figures),
      tone: 'danger',
    };
  };
}

/** The props that are not named here go to `FormDialog`. */
export function DepositDialog({ balanceEgp, receiptHint, ...props }) {
  const { t } = useTranslation('money');
  const { before, after } = useBalanceAfter(balanceEgp);
  const questionOf = useDepositQuestion();
  return (
    <FormDialog
      title={t('deposit.title')}
      hint={t('deposit.hint')}
      submitLabel={t('deposit.title')}
      done={t('deposit.done')}
      ask={({ amountEgp }) => questionOf(before, amountEgp)}
      {...props}
    >
      {(form) => (
        <>
          <AmountField
            label={t('amount')}
            description={after(form.values.amountEgp)}
            {...form.getInputProps('amountEgp')}
          />
          <TextInput
            label={t('deposit.receipt')}
            description={receiptHint}
            autoComplete="off"
            {...form.getInputProps('receipt')}
          />
        </>
      )}
    </FormDialog>
  );
}

export function DepositButton({ captain: { id, balanceEgp, erasedAt } }) {
  const { t } = useTranslation('money');
  const [isOpen, { open, close }] = useDisclosure();
  if (!useStaff().can('opsRecordDeposit') || erasedAt) return null;
  return (
    <>
      <Button onClick={open}>{t('deposit.title')}</Button>
      {isOpen && (
        <DepositDialog
          route="opsRecordDeposit"
          request={{ params: { id } }}
          balanceEgp={balanceEgp}
          initialValues={{ amountEgp: null, receipt: '' }}
          onClose={close}
        />
      )}
    </>
  );
}
