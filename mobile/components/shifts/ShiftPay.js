import { lossIfJoiningAt } from '@sekka/core/rules/guarantee.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { Column, Hint, Icon, Money, Row, Text } from '../ui/index.js';

const STRUCK_OUT = { color: 'quiet', style: { textDecorationLine: 'line-through' } };

/** What a shift promises, and on what condition. */
export function ShiftPay({ shift }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const inReach = useServerTime((now) => lossIfJoiningAt(shift, now) !== 'low_attendance');
  return (
    <>
      <Row align="flex-start">
        <Column grow gap="xxs">
          <Money variant="headline" egp={shift.guaranteedMinEgp} {...(!inReach && STRUCK_OUT)} />
          <Hint>{t('guarantee')}</Hint>
        </Column>
        <Column grow gap="xxs">
          <Money variant="headline" signed egp={shift.perTripBonusEgp} />
          <Hint>{t('bonus')}</Hint>
        </Column>
      </Row>
      {shift.minAttendancePct > 0 && (
        <Row gap="sm">
          <Icon name="timer" size={18} color="warning" />
          <Column grow>
            <Text variant="small">
              {t(inReach ? 'needsAttendance' : 'outOfReach', { percent: format.percent(shift.minAttendancePct) })}
            </Text>
          </Column>
        </Row>
      )}
    </>
  );
}
