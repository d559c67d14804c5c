import { ActionIcon, Button, Checkbox, Fieldset, Group, SimpleGrid, Text } from '@mantine/core';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { AmountField, FormDialog, NumberField, TimeField, toast } from '../../components/index.js';
import { useFormat, useNow } from '../../hooks/index.js';
import { schemaErrors } from '../../utils/formErrors.js';
import { NEW_SLOT, WeekPlan, shiftsOf } from './weekPlan.js';

function SlotFields({ form, at }) {
  const { t } = useTranslation('shifts');
  const field = (name) => ({ label: t(`field.${name}`), ...form.getInputProps(`slots.${at}.${name}`) });
  const legend = (
    <Group gap="xs">
      {t('week.slot', { number: at + 1 })}
      {form.values.slots.length > 1 && (
        <ActionIcon aria-label={t('remove')} onClick={() => form.removeListItem('slots', at)}>
          <IoTrashOutline size={16} />
        </ActionIcon>
      )}
    </Group>
  );
  return (
    <Fieldset legend={legend}>
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        <TimeField {...field('from')} />
        <TimeField {...field('to')} />
        <NumberField {...field('capacity')} />
        <AmountField {...field('guaranteedMinEgp')} />
        <AmountField {...field('perTripBonusEgp')} />
        <NumberField {...field('minAttendancePct')} unit="%" placeholder={t('optional')} />
      </SimpleGrid>
    </Fieldset>
  );
}

/** A week for an area in one form: the days, and the shifts that each of them has. */
export function WeekDialog({ areaId, areaName, firstDate, onClose }) {
  const { t, i18n } = useTranslation('shifts');
  const format = useFormat();
  const now = useNow();
  const today = format.calendar.dateOf(now);
  const dates = Array.from({ length: 7 }, (_, ahead) => shiftDate(firstDate, ahead)).filter((date) => date >= today);
  const planned = (values) => shiftsOf(values, format.calendar, now);

  return (
    <FormDialog
      route="opsPublishShifts"
      size="xl"
      title={t('week.title', { area: areaName })}
      hint={t('week.hint')}
      submitLabel={t('week.submit')}
      initialValues={{ dates, slots: [NEW_SLOT] }}
      validate={(values) => schemaErrors(WeekPlan, values, i18n)}
      toBody={(values) => ({ areaId, shifts: planned(values) })}
      onDone={({ items }) => toast(t('week.published', { count: items.length }))}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Checkbox.Group label={t('week.days')} {...form.getInputProps('dates')}>
            <Group mt={4}>
              {dates.map((date) => (
                <Checkbox key={date} value={date} label={format.day(date)} />
              ))}
            </Group>
          </Checkbox.Group>
          {form.values.slots.map((_, at) => (
            <SlotFields key={at} form={form} at={at} />
          ))}
          <Group justify="space-between">
            <Button
              variant="default"
              leftSection={<IoAdd size={18} />}
              onClick={() => {
                const last = form.values.slots.at(-1);
                form.insertListItem('slots', { ...last, from: last.to, to: null });
              }}
            >
              {t('week.addSlot')}
            </Button>
            <Text size="sm" fw={700}>
              {t('week.count', { count: planned(form.values).length })}
            </Text>
          </Group>
        </>
      )}
    </FormDialog>
  );
}
