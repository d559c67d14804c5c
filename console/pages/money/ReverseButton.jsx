import { Button, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mayCarryDeposit } from '@sekka/core/rules/wallet/deposits.js';
import { sumEgp } from '@sekka/core/rules/money.js';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/index.js';
import { useApiQuery, useFormat, useStaff } from '../../hooks/index.js';
import { useBalanceAfter } from './useBalanceAfter.js';

/** The balance once the transfers that the reversal stops are back in the wallet. */
function withStoppedTransfers(balanceEgp, deposit, transfers) {
  const stopped = transfers.filter((transfer) => balanceEgp < deposit.amountEgp && mayCarryDeposit(transfer, deposit));
  return sumEgp([balanceEgp, ...stopped.flatMap(({ amountEgp, feeEgp }) => [amountEgp, feeEgp])]);
}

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

/** The button that reverses a deposit, shown on that deposit's row of the ledger. */
export function ReverseButton({ deposit }) {
  const { t } = useTranslation('money');
  const [isOpen, { open, close }] = useDisclosure();
  const { captainId } = deposit;
  const captain = useApiQuery('opsGetCaptain', { params: { id: captainId } }, { enabled: isOpen });
  const transfers = useApiQuery('opsListTransfers', { query: { captainId, status: 'requested' } }, { enabled: isOpen });
  const openAfresh = () => Promise.all([captain.refetch(), transfers.refetch()]).then(open);
  if (!useStaff().can('opsReverseDeposit')) return null;
  return (
    <>
      <Button size="xs" variant="default" onClick={openAfresh}>
        {t('reverse.action')}
      </Button>
      {isOpen && captain.data && transfers.data && (
        <ReverseDialog
          deposit={deposit}
          balanceEgp={withStoppedTransfers(captain.data.balanceEgp, deposit, transfers.data.items)}
          onClose={close}
        />
      )}
    </>
  );
}
