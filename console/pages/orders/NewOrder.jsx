import { ActionIcon, Button, Grid, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { kmBetween } from '@sekka/core/rules/geo.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { Navigate, useLocation } from 'react-router';
import { AmountField, Form, LeaveGuard, NumberField, PageHeader, Panel } from '../../components/index.js';
import { useApiForm } from '../../hooks/index.js';
import { PinPicker, pinsOf } from './PinPicker.jsx';

const NO_ITEM = { name: '', qty: 1 };

// prettier-ignore
const BLANK = {
  store: null, storeName: '', storeAddress: '', storePhone: '', externalId: '',
  drop: null, dropAddress: '', dropNote: '', customerPhone: '',
  earningEgp: null, cashToStoreEgp: 0, cashToCollectEgp: 0, distanceKm: null, weightKg: 1, items: [NO_ITEM],
};

function straightKm(values) {
  const { store, drop } = pinsOf(values);
  return store && drop ? Number(kmBetween(store, drop).toFixed(1)) : 0;
}

function toBody(values) {
  const { store, drop, items, distanceKm, ...rest } = values;
  return {
    ...rest,
    storeLat: store?.lat,
    storeLng: store?.lng,
    dropLat: drop?.lat,
    dropLng: drop?.lng,
    distanceKm: distanceKm ?? straightKm(values),
    items: items.slice(0, items.findLastIndex(({ name }) => name.trim()) + 1),
  };
}

function Items({ form }) {
  const { t } = useTranslation('orders');
  return (
    <>
      {form.values.items.map((_, index) => (
        <Group key={index} gap="xs" align="flex-start" wrap="nowrap">
          <TextInput flex={1} label={t('create.item')} {...form.getInputProps(`items.${index}.name`)} />
          <NumberField w={90} label={t('create.quantity')} {...form.getInputProps(`items.${index}.qty`)} />
          <ActionIcon mt={30} aria-label={t('remove')} onClick={() => form.removeListItem('items', index)}>
            <IoTrashOutline size={18} />
          </ActionIcon>
        </Group>
      ))}
      <Button variant="light" leftSection={<IoAdd size={18} />} onClick={() => form.insertListItem('items', NO_ITEM)}>
        {t('create.addItem')}
      </Button>
    </>
  );
}

export function NewOrder() {
  const { t } = useTranslation('orders');
  const { state } = useLocation();
  const [created, setCreated] = useState(null);
  const form = useApiForm('opsCreateOrder', {
    initialValues: BLANK,
    toBody,
    validate: ({ store, drop }) => ({ store: !store && t('create.pinMissing'), drop: !drop && t('create.pinMissing') }),
    done: t('create.done'),
    onDone: setCreated,
  });
  if (created) return <Navigate to={`/orders/${created.id}`} state={state} replace />;

  const field = (name) => ({ label: t(`fields.${name}`), autoComplete: 'off', ...form.getInputProps(name) });
  const optional = (name) => ({ ...field(name), placeholder: t('optional') });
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
                <TextInput {...optional('storeAddress')} />
                <TextInput type="tel" {...optional('storePhone')} />
              </SimpleGrid>
            </Panel>
            <Panel title={t('customer')}>
              <TextInput {...field('dropAddress')} />
              <SimpleGrid cols={2}>
                <TextInput type="tel" {...field('customerPhone')} />
                <TextInput {...optional('dropNote')} />
              </SimpleGrid>
            </Panel>
            <Panel title={t('money')}>
              <SimpleGrid cols={2}>
                <AmountField {...field('cashToStoreEgp')} />
                <AmountField {...field('cashToCollectEgp')} />
                <AmountField {...field('earningEgp')} description={t('create.beforeCommission')} />
                <NumberField
                  {...field('distanceKm')}
                  unit={t('units.km')}
                  placeholder={String(straightKm(form.values))}
                  description={t('create.straightLine')}
                />
              </SimpleGrid>
            </Panel>
            <Panel title={t('items')}>
              <Items form={form} />
              <NumberField {...field('weightKg')} unit={t('units.kg')} />
            </Panel>
          </Stack>
        </Grid.Col>
      </Grid>
    </Form>
  );
}
