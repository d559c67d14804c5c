import { hasConditions, isMendedByATrip } from '@sekka/core/rules/shifts/guarantee.js';
import { hasEnded, hasStarted } from '@sekka/core/rules/shifts/shifts.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { Column, Hint, Money, ProgressBar, Row, Text } from '../ui/index.js';
import { Allowances } from './Allowances.js';
import { ShiftNote } from './ShiftNote.js';

function stageAt({ shift, earnedEgp, guaranteeLoss, cutShortAt }, now) {
  if (!hasStarted(shift, now)) return 'early';
  if (hasEnded(shift, now) || cutShortAt) return 'settling';
  if (earnedEgp >= shift.guaranteedMinEgp) return 'reached';
  if (!guaranteeLoss) return 'covered';
  if (isMendedByATrip(guaranteeLoss)) return 'needsATrip';
  return guaranteeLoss === 'passed_offers' ? 'passedTooMany' : 'lost';
}

/** A checked-in shift's earnings against its guarantee, and where the captain stands on its conditions. */
export function GuaranteeProgress({ booking, trailing }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const stage = useServerTime((now) => stageAt(booking, now));
  const { shift, earnedEgp, topUpEgp, bonusEgp, tripsCount, absence } = booking;
  const isLost = ['lost', 'passedTooMany'].includes(stage);
  return (
    <Column gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <View>
          <Money variant="headline" egp={earnedEgp} />
          <Hint variant="caption">
            {t(isLost ? 'statement.earned' : 'progress.of', { amount: format.money(shift.guaranteedMinEgp) })}
          </Hint>
        </View>
        {trailing}
      </Row>
      {!isLost && (
        <ProgressBar
          height={10}
          label={t('progress.label')}
          value={earnedEgp / shift.guaranteedMinEgp}
          color={stage === 'reached' ? 'success' : 'accent'}
        />
      )}
      <Text variant="small">
        {t(`progress.${stage}`, { amount: format.money(topUpEgp), time: format.time(shift.start) })}
      </Text>
      {hasConditions(shift) && stage !== 'reached' && <Allowances booking={booking} />}
      {absence && stage !== 'settling' && (
        <ShiftNote icon="warning" color="warning">
          {t([`absence.${absence}`, 'absence.other'])}
        </ShiftNote>
      )}
      {tripsCount > 0 && (
        <Text variant="label" color="success">
          {t('progress.bonus', { trips: t('trips', { count: tripsCount }), amount: format.money(bonusEgp) })}
        </Text>
      )}
    </Column>
  );
}
