import { hasConditions, lossIfJoiningAt } from '@sekka/core/rules/shifts/guarantee.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { Hint, Money, Row } from '../ui/index.js';
import { ShiftNote } from './ShiftNote.js';

const STRUCK_OUT = { color: 'quiet', style: { textDecorationLine: 'line-through' } };

/** What a shift promises, and on what conditions. */
export function ShiftPay({ shift, trailing }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const loss = useServerTime((now) => lossIfJoiningAt(shift, now));
  const percent = format.percent(shift.minAttendancePct ?? 0);
  const conditions = [
    shift.minAttendancePct > 0 && t('conditions.attend', { percent }),
    shift.maxPassedOffers != null && t('conditions.pass', { count: shift.maxPassedOffers }),
  ];

  return (
    <>
      <Row wrap gap="sm">
        <View style={styles.figure}>
          <Money egp={shift.guaranteedMinEgp} {...(loss === 'low_attendance' && STRUCK_OUT)} />
          <Hint variant="caption">{t('guarantee')}</Hint>
        </View>
        <View style={styles.figure}>
          <Money signed egp={shift.perTripBonusEgp} />
          <Hint variant="caption">{t('bonus')}</Hint>
        </View>
        {trailing}
      </Row>
      {hasConditions(shift) && loss !== 'low_attendance' && (
        <ShiftNote icon="shield-checkmark">{conditions.filter(Boolean).join(' · ')}</ShiftNote>
      )}
      {loss && (
        <ShiftNote icon="timer" color="warning">
          {t(loss === 'low_attendance' ? 'outOfReach' : 'needsATrip', { percent })}
        </ShiftNote>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 4 } });
