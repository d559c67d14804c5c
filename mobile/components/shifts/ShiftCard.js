import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext.js';
import { useLive } from '../../hooks/useAppData.js';
import { useAreaName } from '../../hooks/useAreaName.js';
import { Card, DashedRule, IconButton } from '../ui/index.js';
import { GuaranteeProgress } from './GuaranteeProgress.js';
import { ShiftButton } from './ShiftButton.js';
import { ShiftHeading } from './ShiftHeading.js';
import { ShiftNote } from './ShiftNote.js';
import { ShiftPay } from './ShiftPay.js';
import { BookingPill, SpotsPill } from './ShiftPills.js';
import { ShiftTotal } from './Statement.js';

/** A shift that the captain has not booked. */
export function ShiftCard({ shift, demand }) {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ShiftHeading shift={shift} pill={<SpotsPill shift={shift} />} remark={demand && t(`demand.${demand}`)} />
      <DashedRule />
      <ShiftPay shift={shift} trailing={<ShiftButton compact shift={shift} style={styles.book} />} />
    </Card>
  );
}

/** A booking that is ahead, under way or over. `onOpen(booking)` shows it whole. */
export function BookingCard({ booking, carriesOn, checkInOnly, onOpen }) {
  const { t } = useTranslation('shifts');
  const { shift, status } = booking;
  const areaName = useAreaName(shift.areaId);
  const isElsewhere = useLive((live) => live.captain.areaId !== shift.areaId) && status === 'booked';
  const pill = <BookingPill status={status} />;
  const isLive = ['booked', 'checked_in'].includes(status);
  const details = <IconButton icon="chevron-forward" label={t('details')} onPress={() => onOpen(booking)} />;

  return (
    <Card style={useStyles().card}>
      <ShiftHeading shift={shift} pill={!isLive && pill} remark={areaName} trailing={details} />
      {isLive && <DashedRule />}
      {status === 'booked' && <ShiftPay shift={shift} trailing={pill} />}
      {status === 'checked_in' && <GuaranteeProgress booking={booking} trailing={pill} />}
      {status === 'completed' && <ShiftTotal booking={booking} />}
      {isElsewhere && areaName && (
        <ShiftNote icon="location" color="warning">
          {t('elsewhere', { area: areaName })}
        </ShiftNote>
      )}
      {carriesOn && (
        <ShiftNote icon="repeat" color="success">
          {t('carriesOn')}
        </ShiftNote>
      )}
      <ShiftButton compact shift={shift} booking={booking} checkInOnly={checkInOnly} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.sm, paddingVertical: space.md },
  book: { flexGrow: 1 },
}));
