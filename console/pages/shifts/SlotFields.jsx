import { ActionIcon, Button, Fieldset, Group, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import { suggestedSpots } from '@sekka/core/rules/dispatch/demand.js';
import { useTranslation } from 'react-i18next';
import { IoTrashOutline } from 'react-icons/io5';
import { AmountField, NumberField, TimeField } from '../../components/index.js';
import { useFormat } from '../../hooks/index.js';
import { hasTimes, minutesOf, timesOn } from './weekPlan.js';

/** Each day's own spots, with what its demand suggests. */
function DailySpots({ form, at, grid }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const slot = form.values.slots[at];
  const dates = form.values.dates.toSorted();
  const suggestionOn = (date) =>
    grid ? suggestedSpots(grid, timesOn(date, slot, format.calendar), format.calendar) : null;
  const suggested = Object.fromEntries(
    dates.map((date) => [date, suggestionOn(date)]).filter(([, spots]) => spots !== null),
  );
  const takeSuggested = () => form.setFieldValue(`slots.${at}.spotsOn`, { ...slot.spotsOn, ...suggested });

  return (
    <Stack gap={4}>
      <Group justify="space-between" gap="xs">
        <Text size="sm" c="dimmed">
          {t('week.daily')}
        </Text>
        {Object.keys(suggested).length > 0 && (
          <Button size="xs" variant="light" onClick={takeSuggested}>
            {t('week.useSuggested')}
          </Button>
        )}
      </Group>
      <SimpleGrid cols={{ base: 2, xs: 4, md: 7 }} spacing="xs">
        {dates.map((date) => (
          <NumberField
            key={date}
            label={format.weekday(date)}
            placeholder={typeof slot.capacity === 'number' ? String(slot.capacity) : ''}
            description={date in suggested && t('week.suggested', { spots: suggested[date] })}
            {...form.getInputProps(`slots.${at}.spotsOn.${date}`)}
          />
        ))}
      </SimpleGrid>
    </Stack>
  );
}

export function SlotFields({ form, at, grid }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const slot = form.values.slots[at];
  const field = (name) => ({ label: t(`field.${name}`), ...form.getInputProps(`slots.${at}.${name}`) });
  // Any date with no clock change shows how the typed times were read.
  const { start, end } = hasTimes(slot) ? timesOn('2027-01-01', slot, format.calendar) : {};

  const legend = (
    <Group gap="xs">
      {start
        ? `${format.timeRange(start, end)} · ${format.duration(minutesOf(slot))}`
        : t('week.slot', { number: at + 1 })}
      {form.values.slots.length > 1 && (
        <ActionIcon aria-label={t('remove')} onClick={() => form.removeListItem('slots', at)}>
          <IoTrashOutline size={16} />
        </ActionIcon>
      )}
    </Group>
  );

  return (
    <Fieldset legend={legend}>
      <Stack gap="sm">
        <SimpleGrid cols={{ base: 1, xs: 3, md: 5 }} spacing="xs">
          <TimeField {...field('from')} />
          <TimeField {...field('to')} />
          <NumberField {...field('capacity')} />
          <AmountField {...field('guaranteedMinEgp')} />
          <AmountField {...field('perTripBonusEgp')} />
        </SimpleGrid>
        <Group align="flex-start" gap="xs">
          <Radio.Group
            flex="1 1 320px"
            description={slot.conditions && t(`conditions.${slot.conditions}Hint`)}
            {...field('conditions')}
          >
            <Group my={6}>
              <Radio value="none" label={t('conditions.none')} />
              <Radio value="set" label={t('conditions.set')} />
            </Group>
          </Radio.Group>
          {slot.conditions === 'set' && (
            <>
              <NumberField w={188} unit="%" {...field('minAttendancePct')} />
              <NumberField w={188} {...field('maxPassedOffers')} />
            </>
          )}
        </Group>
        {hasTimes(slot) && <DailySpots form={form} at={at} grid={grid} />}
      </Stack>
    </Fieldset>
  );
}
