import { Checkbox, Group, Stack, Text } from '@mantine/core';
import { sumOf } from '@sekka/core/rules/money.js';
import { useTranslation } from 'react-i18next';
import { FormDialog, toast } from '../../components/index.js';
import { useFormat } from '../../hooks/index.js';

/** Calls off several of a week's shifts at once. Those with the same hours can be ticked together. */
export function CallOffDialog({ shifts, onClose }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const hoursOf = ({ start, end }) => format.timeRange(start, end);

  function fields(form) {
    const { ids } = form.values;
    const isTicked = ({ id }) => ids.includes(id);
    const tick = (some) => ({
      checked: some.every(isTicked),
      indeterminate: some.some(isTicked) && !some.every(isTicked),
      onChange({ target }) {
        const ticked = shifts.filter((shift) => (some.includes(shift) ? target.checked : isTicked(shift)));
        form.setFieldValue(
          'ids',
          ticked.map(({ id }) => id),
        );
      },
    });

    function groupOf(hours) {
      const group = shifts.filter((shift) => hoursOf(shift) === hours);
      return (
        <Stack key={hours} role="group" aria-label={hours} gap="xs">
          <Checkbox label={hours} fw={800} {...tick(group)} />
          <Group ps="xl">
            {group.map((shift) => (
              <Checkbox key={shift.id} label={format.day(shift.start)} {...tick([shift])} />
            ))}
          </Group>
        </Stack>
      );
    }

    return (
      <>
        {[...new Set(shifts.map(hoursOf))].map(groupOf)}
        <Text role="status" size="sm" fw={700}>
          {t('callOff.tally', { shifts: ids.length, bookings: sumOf(shifts.filter(isTicked), 'booked') })}
        </Text>
      </>
    );
  }

  return (
    <FormDialog
      route="opsCancelShifts"
      size="lg"
      tone="danger"
      title={t('callOff.several')}
      hint={t('callOff.severalHint')}
      submitLabel={t('callOff.submit')}
      cancelLabel={t('close')}
      initialValues={{ ids: [] }}
      validate={({ ids }) => ({ ids: !ids.length && t('callOff.noneTicked') })}
      onDone={() => toast(t('callOff.severalDone'))}
      onClose={onClose}
    >
      {fields}
    </FormDialog>
  );
}
