import { Button, NativeSelect, SegmentedControl, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CORRECTION_TYPES } from '@sekka/core/contract/ops/corrections.js';
import { useTranslation } from 'react-i18next';
import { AmountField, FormDialog } from '../../components/index.js';
import { useApiQuery, useFormat, useStaff } from '../../hooks/index.js';
import { useBalanceAfter } from './useBalanceAfter.js';

const signedAmount = ({ direction, amountEgp }) => (direction === 'take' && amountEgp ? -amountEgp : amountEgp);

function CorrectionDialog({ captain, about, largeEgp, onClose }) {
  const { t } = useTranslation('money');
  const { money } = useFormat();
  const { after } = useBalanceAfter(captain.balanceEgp);
  const name = captain.name ?? t('unnamed');
  const choices = (values, words) => values.map((value) => ({ value, label: t(`correction.${words}.${value}`) }));

  const questionOf = (values) =>
    values.amountEgp >= largeEgp && {
      title: t(`correction.large.${values.direction}`, { name, amount: money(values.amountEgp) }),
      text: after(signedAmount(values)),
      tone: 'danger',
    };

  return (
    <FormDialog
      route="opsPostCorrection"
      request={{ params: { id: captain.id } }}
      title={t('correction.title', { name })}
      hint={t('correction.hint')}
      submitLabel={t('correction.action')}
      done={t('correction.done')}
      initialValues={{ direction: 'add', type: about.bookingId ? 'bonus' : 'earning', amountEgp: null, note: '' }}
      toBody={(values) => ({ ...about, type: values.type, note: values.note, amountEgp: signedAmount(values) })}
      ask={questionOf}
      onClose={onClose}
    >
      {(form) => (
        <>
          <SegmentedControl data={choices(['add', 'take'], 'directions')} {...form.getInputProps('direction')} />
          <AmountField
            label={t('amount')}
            description={after(signedAmount(form.values))}
            {...form.getInputProps('amountEgp')}
          />
          <NativeSelect
            label={t('correction.type')}
            data={choices(CORRECTION_TYPES, 'types')}
            {...form.getInputProps('type')}
          />
          <Textarea dir="auto" label={t('note')} description={t('noteHint')} {...form.getInputProps('note')} />
        </>
      )}
    </FormDialog>
  );
}

/** Lets finance correct a captain's pay, about an order or a booking if one is given. Other roles see nothing. */
export function CorrectionButton({ captainId, orderId, bookingId, size }) {
  const { t } = useTranslation('money');
  const [isOpen, { open, close }] = useDisclosure();
  const captain = useApiQuery('opsGetCaptain', { params: { id: captainId } }, { enabled: isOpen });
  const settings = useApiQuery('opsGetSettings', {}, { enabled: isOpen });
  if (!useStaff().can('opsPostCorrection')) return null;
  return (
    <>
      <Button
        size={size}
        variant="default"
        onClick={() => captain.refetch().then(open)}
        loading={captain.isLoading || settings.isLoading}
      >
        {t('correction.action')}
      </Button>
      {isOpen && captain.data && settings.data && (
        <CorrectionDialog
          captain={captain.data}
          about={{ orderId, bookingId }}
          largeEgp={settings.data.largeCorrectionEgp}
          onClose={close}
        />
      )}
    </>
  );
}
