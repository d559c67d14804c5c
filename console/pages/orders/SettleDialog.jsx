import { NativeSelect, Radio, Stack, Textarea } from '@mantine/core';
import { SETTLEMENT_STAGES } from '@sekka/core/contract/orders.js';
import { expectedCashEgp, isActive, isCompletion } from '@sekka/core/rules/orderSteps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, FormDialog } from '../../components/index.js';
import { useFormat } from '../../hooks/index.js';

/** Those who accepted the order and have not been paid for all of it, the latest first. */
export function unsettledCaptains({ timeline }) {
  const captains = new Map();
  for (const { kind, status, captainId, captainName } of timeline.filter(({ kind }) => kind !== 'late_step')) {
    if (kind === 'status' && status === 'accepted') captains.set(captainId, { id: captainId, name: captainName });
    if (isCompletion(status)) captains.delete(captainId);
  }
  return [...captains.values()].reverse();
}

function Fields({ form, order, captains }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const { captainId, stage } = form.values;
  const holdsOrder = isActive(order) && order.captainId === captainId;

  /** The amount starts as the one that the captain's own late step named, if it did. */
  function chooseStage(chosen) {
    const claim = order.timeline.findLast((entry) => entry.captainId === captainId && entry.status === chosen);
    form.setValues({ stage: chosen, cashEgp: claim?.cashEgp ?? expectedCashEgp(order, chosen) });
  }

  return (
    <>
      <NativeSelect
        label={t('captain')}
        data={captains.map(({ id, name }) => ({ value: id, label: name ?? t('unnamed') }))}
        {...form.getInputProps('captainId')}
      />
      <Radio.Group label={t('act.settle.stage')} {...form.getInputProps('stage')} onChange={chooseStage}>
        <Stack gap="xs" my={4}>
          {SETTLEMENT_STAGES.filter((each) => !holdsOrder || isCompletion(each)).map((each) => (
            <Radio key={each} value={each} label={t(`act.settle.stages.${each}`)} />
          ))}
        </Stack>
      </Radio.Group>
      {isCompletion(stage) && (
        <AmountField
          label={t(`act.settle.cash.${stage}`)}
          description={t('act.settle.expected', { amount: money(expectedCashEgp(order, stage)) })}
          {...form.getInputProps('cashEgp')}
        />
      )}
      <Textarea label={t('reason')} description={t('optional')} {...form.getInputProps('reason')} />
    </>
  );
}

export function SettleDialog({ order, onClose }) {
  const { t } = useTranslation('orders');
  const [captains] = useState(() => unsettledCaptains(order));
  return (
    <FormDialog
      route="opsSettleOrder"
      request={{ params: { id: order.id } }}
      title={t('act.settle.title')}
      hint={t('act.settle.hint')}
      done={t('act.settle.done')}
      submitLabel={t('act.settle.submit')}
      initialValues={{ captainId: captains[0].id, stage: null, cashEgp: null, reason: '' }}
      onClose={onClose}
    >
      {(form) => <Fields form={form} order={order} captains={captains} />}
    </FormDialog>
  );
}
