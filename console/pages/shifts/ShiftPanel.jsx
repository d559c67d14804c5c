import { Button, Text } from '@mantine/core';
import { hasConditions } from '@sekka/core/rules/shifts/guarantee.js';
import { callOffBlocker, hasEnded } from '@sekka/core/rules/shifts/shifts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPeopleOutline } from 'react-icons/io5';
import {
  CaptainLink,
  confirm,
  Fact,
  Facts,
  FormDialog,
  Money,
  NumberField,
  PagedTable,
  Panel,
  StatusBadge,
} from '../../components/index.js';
import { useApiMutation, useFormat, useNow, usePagedQuery, useStaff } from '../../hooks/index.js';
import { CorrectionButton } from '../money/CorrectionButton.jsx';

const TONES = { booked: 'info', checked_in: 'accent', completed: 'success', cancelled: 'neutral', no_show: 'danger' };

function Bookings({ shiftId }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const bookings = usePagedQuery('opsListShiftBookings', { params: { id: shiftId } });
  const money = (egp) => <Money egp={egp} />;
  const figure = (accessor, show) => ({
    accessor,
    title: t(`column.${accessor}`),
    render: (row) => row.checkedInAt && show(row[accessor], row),
  });
  const captainOf = ({ captainId, captainName }) => <CaptainLink id={captainId} name={captainName} />;
  const statusOf = ({ status, absence }) =>
    absence ? (
      <StatusBadge tone="warning">{t(`absence.${absence}`)}</StatusBadge>
    ) : (
      <StatusBadge tone={TONES[status]}>{t(`booking.${status}`)}</StatusBadge>
    );
  const mayCorrect = useStaff().can('opsPostCorrection');
  const correctionOf = ({ id, captainId }) => <CorrectionButton captainId={captainId} bookingId={id} size="xs" />;
  const topUpOf = (egp, { guaranteeLoss }) =>
    guaranteeLoss ? (
      <Text size="sm" c="danger">
        {t(`loss.${guaranteeLoss}`)}
      </Text>
    ) : (
      money(egp)
    );

  return (
    <PagedTable
      query={bookings}
      empty={{ icon: IoPeopleOutline, title: t('noBookings') }}
      columns={[
        { accessor: 'captainName', title: t('captain'), noWrap: true, render: captainOf },
        { accessor: 'status', title: t('status'), render: statusOf },
        figure('checkedInAt', format.time),
        figure('attendancePct', format.percent),
        figure('passedOffers', String),
        figure('tripsCount', String),
        figure('earnedEgp', money),
        figure('topUpEgp', topUpOf),
        figure('bonusEgp', money),
        { accessor: 'id', title: '', hidden: !mayCorrect, render: correctionOf },
      ]}
    />
  );
}

function ShiftActions({ shift: { id, capacity }, mayCallOff }) {
  const { t } = useTranslation('shifts');
  const [isResizing, setResizing] = useState(false);
  const callOff = useApiMutation('opsCancelShift', { done: t('callOff.done') });

  async function askToCallOff() {
    const question = { title: t('callOff.title'), text: t('callOff.text'), confirmLabel: t('callOff.action') };
    if (await confirm({ ...question, tone: 'danger' })) callOff.mutate({ params: { id } });
  }

  return (
    <>
      <Button variant="default" onClick={() => setResizing(true)}>
        {t('resize')}
      </Button>
      {mayCallOff && (
        <Button variant="light" color="danger" loading={callOff.isPending} onClick={askToCallOff}>
          {t('callOff.action')}
        </Button>
      )}
      {isResizing && (
        <FormDialog
          route="opsResizeShift"
          request={{ params: { id } }}
          title={t('resize')}
          done={t('saved')}
          initialValues={{ capacity }}
          onClose={() => setResizing(false)}
        >
          {(form) => <NumberField label={t('field.capacity')} {...form.getInputProps('capacity')} />}
        </FormDialog>
      )}
    </>
  );
}

/** One shift: its terms, and who booked it, with attendance and pay. */
export function ShiftPanel({ shift }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const now = useNow();
  const mayChange = useStaff().can('opsCancelShift') && !hasEnded(shift, now);
  return (
    <Panel
      title={`${format.day(shift.start)} · ${format.timeRange(shift.start, shift.end)}`}
      actions={mayChange && <ShiftActions shift={shift} mayCallOff={!callOffBlocker(shift, now)} />}
    >
      <Facts>
        <Fact label={t('field.guaranteedMinEgp')}>{format.money(shift.guaranteedMinEgp)}</Fact>
        <Fact label={t('field.perTripBonusEgp')}>{format.money(shift.perTripBonusEgp)}</Fact>
        {shift.minAttendancePct > 0 && (
          <Fact label={t('field.minAttendancePct')}>{format.percent(shift.minAttendancePct)}</Fact>
        )}
        {shift.maxPassedOffers !== null && (
          <Fact label={t('field.maxPassedOffers')}>{String(shift.maxPassedOffers)}</Fact>
        )}
        {!hasConditions(shift) && <Fact label={t('field.conditions')}>{t('conditions.none')}</Fact>}
      </Facts>
      <Bookings shiftId={shift.id} />
    </Panel>
  );
}
