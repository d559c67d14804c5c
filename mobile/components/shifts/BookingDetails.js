import { cancelDeadline, checkInOpensAt } from '@sekka/core/rules/shifts/shifts.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useAreaName } from '../../hooks/useAreaName.js';
import { Banner, Card, DashedRule, Hint, ValueRow } from '../ui/index.js';
import { GuaranteeProgress } from './GuaranteeProgress.js';
import { ShiftHeading } from './ShiftHeading.js';
import { ShiftPay } from './ShiftPay.js';
import { BookingPill } from './ShiftPills.js';
import { Statement } from './Statement.js';

const PAY_BY_STATUS = { booked: ShiftPay, checked_in: GuaranteeProgress, completed: Statement };
const NOTE_TONES = { booked: 'info', checked_in: 'success', no_show: 'warning' };

export function BookingDetails({ booking }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const { shift, status, checkedInAt, attendancePct } = booking;
  const areaName = useAreaName(shift.areaId);
  const Pay = PAY_BY_STATUS[status];
  const needed = shift.minAttendancePct ? t('facts.needed', { percent: format.percent(shift.minAttendancePct) }) : '';
  const allowedWords = shift.maxPassedOffers ? 'facts.allowed' : 'conditions.pass_zero';
  const allowed = shift.maxPassedOffers == null ? '' : t(allowedWords, { most: shift.maxPassedOffers });

  return (
    <>
      <Card>
        <ShiftHeading shift={shift} pill={<BookingPill status={status} />} />
        {Pay && <DashedRule />}
        {Pay && <Pay shift={shift} booking={booking} />}
      </Card>
      <Card>
        <ValueRow icon="location" label={t('facts.area')} value={areaName} />
        {status === 'booked' && (
          <>
            <ValueRow icon="log-in" label={t('facts.checkInFrom')} value={format.time(checkInOpensAt(shift))} />
            <ValueRow
              icon="close-circle"
              label={t('facts.cancelUntil')}
              value={format.dateTime(cancelDeadline(shift))}
            />
          </>
        )}
        {checkedInAt && (
          <>
            <ValueRow icon="log-in" label={t('facts.checkedInAt')} value={format.time(checkedInAt)} />
            <ValueRow
              icon="timer"
              label={t(status === 'completed' ? 'facts.attendance' : 'facts.attendanceSoFar')}
              hint={needed}
              value={format.percent(attendancePct)}
            />
            <ValueRow
              icon="close-circle"
              label={t('facts.passed')}
              hint={allowed}
              value={format.number(booking.passedOffers)}
            />
          </>
        )}
      </Card>
      {booking.cutShortAt ? (
        <Banner text={t('note.cutShort')} />
      ) : (
        status in NOTE_TONES && <Banner tone={NOTE_TONES[status]} text={t(`note.${status}`)} />
      )}
      {Pay && <Hint variant="caption">{t('conditions.explained')}</Hint>}
    </>
  );
}
