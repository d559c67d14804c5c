import { Button, Checkbox, Group, Stack, Text } from '@mantine/core';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoCopyOutline } from 'react-icons/io5';
import { FormDialog, toast } from '../../components/index.js';
import { useFormat, useNow } from '../../hooks/index.js';
import { schemaErrors } from '../../utils/formErrors.js';
import { confirmDiscard } from '../../utils/messages.jsx';
import { DemandGrid, useDemandGrid } from './DemandGrid.jsx';
import classes from './shifts.module.css';
import { SlotFields } from './SlotFields.jsx';
import { useWeekShifts } from './useWeekShifts.js';
import { NEW_SLOT, WeekPlan, costOf, shiftsOf, slotProblems, slotsCopying } from './weekPlan.js';

const HISTORY_DAYS = 28;

function Cost({ shifts, grid }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const { guaranteesEgp, bonusesEgp } = costOf(shifts, grid?.ordersPerCaptainHour ?? 0);
  return (
    <Stack role="status" gap={2} className={classes.cost}>
      <Group justify="space-between" gap="xs">
        <Text fw={800}>{t('week.count', { count: shifts.length })}</Text>
        <Text fw={800} size="lg">
          {t('week.mostCost', { amount: format.money(guaranteesEgp) })}
        </Text>
      </Group>
      <Text size="sm" c="dimmed">
        {t('week.mostCostWhen')} {bonusesEgp > 0 && t('week.bonusCost', { amount: format.money(bonusesEgp) })}
      </Text>
    </Stack>
  );
}

/** A week for an area in one form, under the demand that it should meet: the days, and the shifts that each of them has. */
export function WeekDialog({ areaId, areaName, firstDate, onClose }) {
  const { t, i18n } = useTranslation('shifts');
  const format = useFormat();
  const { calendar } = format;
  const now = useNow();
  const today = calendar.dateOf(now);
  const history = { areaId, from: shiftDate(today, -HISTORY_DAYS), to: today };
  const grid = useDemandGrid(history).data;
  const published = useWeekShifts(areaId, firstDate).data ?? [];
  const lastWeek = useWeekShifts(areaId, shiftDate(firstDate, -7)).data ?? [];
  const dates = Array.from({ length: 7 }, (_, ahead) => shiftDate(firstDate, ahead));
  const planned = (values) => shiftsOf(values, { calendar, now, published });

  function validate(values) {
    const problems = values.slots.flatMap((slot, at) =>
      Object.entries(slotProblems(slot, values.dates))
        .filter(([, problem]) => problem)
        .map(([field, problem]) => [`slots.${at}.${field}`, t(`week.problem.${problem}`)]),
    );
    const shifts = planned(values)?.length === 0 && t('week.problem.nothingNew');
    return { shifts, ...Object.fromEntries(problems), ...schemaErrors(WeekPlan, values, i18n) };
  }

  async function copyLastWeek(form) {
    if (form.isDirty('slots') && !(await confirmDiscard())) return;
    form.setValues({ dates, slots: slotsCopying(lastWeek, dates, calendar) });
  }

  function addSlot(form) {
    const last = form.values.slots.at(-1);
    form.insertListItem('slots', { ...last, from: last.to, to: null, spotsOn: {} });
  }

  // A colleague may have published the same times meanwhile.
  const report = ({ items: { length } }) =>
    length ? toast(t('week.published', { count: length })) : toast(t('week.problem.nothingNew'), 'warning');

  function fields(form) {
    const shifts = planned(form.values);
    return (
      <>
        <Stack gap={4}>
          <Text fw={700} size="sm">
            {t('grid.lastWeeks')}
          </Text>
          <DemandGrid {...history} />
        </Stack>
        <Group justify="space-between" align="flex-end" gap="xs">
          <Checkbox.Group label={t('week.days')} {...form.getInputProps('dates')}>
            <Group mt={4}>
              {dates.map((date) => (
                <Checkbox key={date} value={date} label={`${format.weekdayShort(date)} ${format.dayOfMonth(date)}`} />
              ))}
            </Group>
          </Checkbox.Group>
          {lastWeek.length > 0 && (
            <Button variant="default" leftSection={<IoCopyOutline size={18} />} onClick={() => copyLastWeek(form)}>
              {t('week.copy')}
            </Button>
          )}
        </Group>
        {form.values.slots.map((_, at) => (
          <SlotFields key={at} form={form} at={at} grid={grid} />
        ))}
        <Group>
          <Button variant="default" leftSection={<IoAdd size={18} />} onClick={() => addSlot(form)}>
            {t('week.addSlot')}
          </Button>
        </Group>
        {shifts?.length > 0 && <Cost shifts={shifts} grid={grid} />}
      </>
    );
  }

  return (
    <FormDialog
      route="opsPublishShifts"
      size={1080}
      title={t('week.title', { area: areaName })}
      hint={t('week.hint')}
      submitLabel={t('week.submit')}
      initialValues={{ dates, slots: [NEW_SLOT] }}
      validate={validate}
      toBody={(values) => ({ areaId, shifts: planned(values) })}
      onDone={report}
      onClose={onClose}
    >
      {fields}
    </FormDialog>
  );
}
