import { NativeSelect, Radio, Stack, Text, Textarea } from '@mantine/core';
import { isCompletion } from '@sekka/core/rules/orders/orderSteps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, FormDialog } from '../../components/index.js';
import { useFormat } from '../../hooks/index.js';

/** The trips that can still be settled, with those that wait for it first. */
export const tripsToSettle = ({ trips }) =>
  trips.filter(({ stages }) => stages.length).sort((one, other) => other.underReview - one.underReview);

const likelyCash = (trip, stage) =>
  ({ delivered: trip.cashIfDeliveredEgp, returned: trip.cashIfReturnedEgp })[stage] ?? null;

/** A trip's form starts at what the captain's own steps say. */
function valuesOf(trip) {
  const stage = trip.stages.includes(trip.reportedEnd) ? trip.reportedEnd : null;
  return { captainId: trip.captainId, stage, cashEgp: likelyCash(trip, stage) };
}

function Fields({ form, order, trips }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const { captainId, stage } = form.values;
  const tripOf = (id) => trips.find((each) => each.captainId === id);
  const trip = tripOf(captainId);

  return (
    <>
      <NativeSelect
        label={t('captain')}
        description={t('act.settle.soFar', {
          step: t(`timeline.steps.${trip.steps.at(-1) ?? 'accepted'}`),
          amount: money(trip.paidEgp),
        })}
        data={trips.map((each) => ({ value: each.captainId, label: each.captainName ?? t('unnamed') }))}
        {...form.getInputProps('captainId')}
        onChange={({ target }) => form.setValues(valuesOf(tripOf(target.value)))}
      />
      <Radio.Group
        label={t('act.settle.stage')}
        {...form.getInputProps('stage')}
        onChange={(chosen) => form.setValues({ stage: chosen, cashEgp: likelyCash(trip, chosen) })}
      >
        <Stack gap="xs" my={4}>
          {trip.stages.map((each) => (
            <Radio key={each} value={each} label={t(`act.settle.stages.${each}`)} />
          ))}
        </Stack>
      </Radio.Group>
      {stage === 'accepted' && trip.paidEgp > 0 && (
        <Text size="sm" c="warning">
          {t('act.settle.takesBack', { amount: money(trip.paidEgp) })}
        </Text>
      )}
      {stage === 'delivered' && order.status !== 'delivered' && (
        <Text size="sm" c="warning">
          {t('act.settle.becomesDelivered')}
        </Text>
      )}
      {isCompletion(stage) && (
        <AmountField
          label={t(`act.settle.cash.${stage}`)}
          description={t('act.settle.expected', {
            amount: money(stage === 'delivered' ? order.cashToCollectEgp : order.cashToStoreEgp),
          })}
          {...form.getInputProps('cashEgp')}
        />
      )}
      <Textarea label={t('reason')} description={t('act.staffOnly')} {...form.getInputProps('reason')} />
    </>
  );
}

export function SettleDialog({ order, onClose }) {
  const { t } = useTranslation('orders');
  const [trips] = useState(() => tripsToSettle(order));
  return (
    <FormDialog
      route="opsSettleOrder"
      request={{ params: { id: order.id } }}
      title={t('act.settle.title')}
      hint={t('act.settle.hint')}
      done={t('act.settle.done')}
      submitLabel={t('act.settle.submit')}
      initialValues={{ ...valuesOf(trips[0]), reason: '' }}
      onClose={onClose}
    >
      {(form) => <Fields form={form} order={order} trips={trips} />}
    </FormDialog>
  );
}
