import { Button, Grid, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useLocation } from 'react-router';
import { Form, LeaveGuard, PageHeader, Panel, toast } from '../../components/index.js';
import { useApiForm } from '../../hooks/index.js';
import { bodyOf, NO_ITEM, OrderFields, OWN_DIRECTION, pinErrors, useFields } from './OrderFields.jsx';
import { PinPicker } from './PinPicker.jsx';

// prettier-ignore
const BLANK = {
  store: null, storeName: '', storeAddress: '', storePhone: '', externalId: '',
  drop: null, dropAddress: '', dropNote: '', customerPhone: '', customerName: '', deliveryCode: '',
  earningEgp: null, cashToStoreEgp: 0, cashToCollectEgp: 0, distanceKm: null, weightKg: 1, items: [NO_ITEM],
  readyAt: null, deliverBy: null,
};

export function NewOrder() {
  const { t } = useTranslation('orders');
  const { state } = useLocation();
  const [created, setCreated] = useState(null);
  const form = useApiForm('opsCreateOrder', {
    initialValues: BLANK,
    toBody: bodyOf,
    validate: (values) => pinErrors(values, t),
    done: t('create.done'),
    onDone(order, { body }) {
      if (body.storePhone.trim() && !order.storePhone) toast(t('create.phoneLeftOut'), 'warning');
      setCreated(order);
    },
  });
  const { field, optional } = useFields(form);
  if (created) return <Navigate to={`/orders/${created.id}`} state={state} replace />;

  const submit = (
    <Button type="submit" size="lg" fz="md" ms="auto" loading={form.busy}>
      {t('create.submit')}
    </Button>
  );

  return (
    <Form form={form} footer={submit} gap="lg">
      <LeaveGuard when={form.isDirty()} />
      <PageHeader title={t('create.title')} subtitle={t('create.subtitle')} back="/orders" />
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, md: 6 }}>
          <PinPicker form={form} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 6 }}>
          <Stack gap="lg">
            <Panel title={t('store')}>
              <SimpleGrid cols={2}>
                <TextInput {...field('storeName')} />
                <TextInput {...optional('externalId')} />
                <TextInput styles={OWN_DIRECTION} {...optional('storeAddress')} />
                <TextInput type="tel" {...optional('storePhone')} />
              </SimpleGrid>
            </Panel>
            <OrderFields form={form} />
          </Stack>
        </Grid.Col>
      </Grid>
    </Form>
  );
}
