import { ActionIcon, Button, Group, SimpleGrid, TextInput } from '@mantine/core';
import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { AmountField, DateTimeField, NumberField, Panel } from '../../components/index.js';
import { pinsOf } from './PinPicker.jsx';
import { TooHeavyWarning } from './TooHeavyWarning.jsx';

/** What the forms that create an order and change one have in common. */

export const NO_ITEM = { name: '', qty: 1 };

/** A straight line longer than this is more likely a misplaced pin than a delivery, so staff must type the distance. */
export const MOST_ASSUMED_KM = 30;

/** Keeps an Arabic address's numbers in their places when the console is in English. */
export const OWN_DIRECTION = { input: { unicodeBidi: 'plaintext' } };

export function straightKm(values) {
  const { store, drop } = pinsOf(values);
  return store && drop ? Number(kmBetween(store, drop).toFixed(1)) : 0;
}

export function bodyOf(values) {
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

export function pinErrors(values, t) {
  const km = straightKm(values);
  return {
    store: !values.store && t('create.pinMissing'),
    drop: !values.drop && t('create.pinMissing'),
    distanceKm: values.distanceKm === null && km > MOST_ASSUMED_KM && t('create.pinsFarApart', { km }),
  };
}

/** Gives the props of a form's input, for a field that must be filled and for one that need not be. */
export function useFields(form) {
  const { t } = useTranslation('orders');
  const field = (name) => ({ label: t(`fields.${name}`), autoComplete: 'off', ...form.getInputProps(name) });
  return { field, optional: (name) => ({ ...field(name), placeholder: t('optional') }) };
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

/** `extraProps` holds more props for some of the inputs, by the field's name. */
export function OrderFields({ form, extraProps = {} }) {
  const { t } = useTranslation('orders');
  const { field, optional } = useFields(form);
  return (
    <>
      <Panel title={t('customer')}>
        <TextInput styles={OWN_DIRECTION} {...field('dropAddress')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput type="tel" {...field('customerPhone')} />
          <TextInput {...optional('customerName')} />
          <TextInput styles={OWN_DIRECTION} {...optional('dropNote')} />
          <TextInput {...optional('deliveryCode')} description={t('create.codeHint')} {...extraProps.deliveryCode} />
        </SimpleGrid>
      </Panel>
      <Panel title={t('money')}>
        <SimpleGrid cols={2}>
          <AmountField {...field('cashToStoreEgp')} {...extraProps.cashToStoreEgp} />
          <AmountField {...field('cashToCollectEgp')} />
          <AmountField {...field('earningEgp')} description={t('create.beforeCommission')} {...extraProps.earningEgp} />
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
        <TooHeavyWarning order={bodyOf(form.values)} />
      </Panel>
      <Panel title={t('times.title')} hint={t('create.timesHint')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <DateTimeField {...field('readyAt')} />
          <DateTimeField {...field('deliverBy')} />
        </SimpleGrid>
      </Panel>
    </>
  );
}
