import { sumEgp } from '@sekka/core/rules/money.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Banner, Column, Pill, TotalRow, ValueRow } from '../ui/index.js';

export const TRANSFER_TONES = { requested: 'warning', processing: 'info', paid: 'success', failed: 'danger' };

export function TransferPill({ status }) {
  const { t } = useTranslation('transfers');
  return <Pill tone={TRANSFER_TONES[status]} label={t(`status.${status}`)} />;
}

/** Where a transfer goes, when, and how it ended. `onFix` is offered after a failure. */
export function TransferFacts({ transfer, today, onFix }) {
  const { t } = useTranslation('transfers');
  const format = useFormat();
  const { status, destination, feeEgp, reference, failureReason, settledAt } = transfer;
  const failure = [t(feeEgp ? 'failure.withFee' : 'failure.text'), failureReason && t('failure.reason', transfer)];
  return (
    <Column gap="sm">
      {transfer.calledOff && <Banner text={t('failure.calledOff')} />}
      {status === 'failed' && !transfer.calledOff && (
        <Banner
          tone="warning"
          title={t('failure.title')}
          text={failure.filter(Boolean).join('\n')}
          action={onFix && { label: t('failure.fix'), onPress: onFix }}
        />
      )}
      <ValueRow ltr label={destination.bankName ?? t(`method.${destination.kind}.name`)} value={destination.masked} />
      {settledAt ? (
        <ValueRow label={t(`settled.${status}`)} value={format.dateTime(settledAt, today)} />
      ) : (
        <ValueRow
          label={t('expected')}
          hint={transfer.arrivesOn < today && t('overdue')}
          value={format.day(transfer.arrivesOn, today)}
        />
      )}
      {Boolean(reference) && <ValueRow ltr label={t('reference')} value={reference} />}
      {feeEgp > 0 && <ValueRow label={t('fromWallet')} egp={sumEgp([transfer.amountEgp, feeEgp])} />}
      {feeEgp ? <ValueRow label={t('fee')} egp={-feeEgp} /> : <ValueRow label={t('fee')} value={t('free')} />}
      <TotalRow label={t('amount')} egp={transfer.amountEgp} />
    </Column>
  );
}
