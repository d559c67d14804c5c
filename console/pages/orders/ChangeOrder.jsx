import { Button, Grid, Stack } from '@mantine/core';
import { dropOf, isBeforePickup, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useLocation, useParams } from 'react-router';
import { Form, LeaveGuard, PageHeader, QueryView, toast } from '../../components/index.js';
import { useApiForm } from '../../hooks/index.js';
import { bodyOf, OrderFields, MOST_ASSUMED_KM, pinErrors, straightKm } from './OrderFields.jsx';
import { PinPicker } from './PinPicker.jsx';
import { useOrder } from './useOrder.js';

const TEXTS = ['dropAddress', 'dropNote', 'customerPhone', 'customerName'];
const FIGURES = ['earningEgp', 'cashToStoreEgp', 'cashToCollectEgp', 'distanceKm', 'weightKg', 'readyAt', 'deliverBy'];

/** Stands in for the delivery code, which staff are never shown. */
const HIDDEN_CODE = '••••';

const valuesOf = (order) => ({
  ...Object.fromEntries(TEXTS.map((name) => [name, order[name] ?? ''])),
  ...Object.fromEntries(FIGURES.map((name) => [name, order[name]])),
  store: storeOf(order),
  drop: dropOf(order),
  items: order.items,
  deliveryCode: order.hasCode ? HIDDEN_CODE : '',
});

/** Only what was edited is sent, so that a change which the platform made meanwhile is not undone. */
function editsOf(values, initialValues) {
  const before = bodyOf(initialValues);
  const isEdited = ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]);
  return Object.fromEntries(Object.entries(bodyOf(values)).filter(isEdited));
}

function ChangeForm({ order }) {
  const { t } = useTranslation('orders');
  const { state } = useLocation();
  const [initialValues] = useState(() => valuesOf(order));
  const [firstRevision] = useState(order.revision);
  const [isSaved, setSaved] = useState(false);
  const form = useApiForm('opsChangeOrder', {
    initialValues,
    request: { params: { id: order.id } },
    toBody: (values) => editsOf(values, initialValues),
    validate: (values) => pinErrors(values, t),
    onDone({ revision }) {
      if (revision > firstRevision) toast(t('change.done'));
      else toast(t('change.nothing'), 'warning');
      setSaved(true);
    },
  });
  // Arrival and lateness are judged by the distance, so it grows or shrinks with the pin.
  form.watch('drop', ({ value: drop }) => {
    const km = straightKm({ ...initialValues, drop });
    const detourKm = Math.max(0, initialValues.distanceKm - straightKm(initialValues));
    if (km) form.setFieldValue('distanceKm', km > MOST_ASSUMED_KM ? null : Number((km + detourKm).toFixed(1)));
  });
  const orderPage = `/orders/${order.id}`;
  if (isSaved) return <Navigate to={state?.back ?? orderPage} replace />;

  const isTaken = order.status !== 'offered';
  const extraProps = {
    deliveryCode: order.hasCode && { description: t('change.codeHint'), onFocus: ({ target }) => target.select() },
    earningEgp: isTaken && { description: t('change.payOnlyRises') },
    cashToStoreEgp: isTaken && !isBeforePickup(order) && { disabled: true, description: t('change.storePaid') },
  };

  return (
    <Form form={form} gap="lg">
      <LeaveGuard when={form.isDirty()} />
      <PageHeader
        title={t('change.heading', { number: order.externalId })}
        subtitle={t(isTaken ? 'change.captainSees' : 'change.offeredAgain')}
        back={orderPage}
      >
        <Button type="submit" loading={form.busy}>
          {t('change.submit')}
        </Button>
      </PageHeader>
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, md: 6 }}>
          <PinPicker form={form} fixedAreaId={order.areaId} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 6 }}>
          <Stack gap="lg">
            <OrderFields form={form} extraProps={extraProps} />
          </Stack>
        </Grid.Col>
      </Grid>
    </Form>
  );
}

export const ChangeOrder = () => (
  <QueryView query={useOrder(useParams().id)}>{(order) => <ChangeForm order={order} />}</QueryView>
);
