import { hasEnded, hasStarted } from '@sekka/core/rules/shifts.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { Column, Hint, Money, ProgressBar, Row, Text } from '../ui/index.js';

function standingAt({ shift, earnedEgp, topUpEgp }, now) {
  if (!hasStarted(shift, now)) return 'early';
  if (hasEnded(shift, now)) return 'settling';
  if (earnedEgp >= shift.guaranteedMinEgp) return 'passed';
  return topUpEgp ? 'covered' : 'lost';
}

/** A checked-in shift's earnings against its guarantee. */
export function GuaranteeProgress({ booking }) {
  const { t } = useTranslation('shifts');
  const format = useFormat();
  const standing = useServerTime((now) => standingAt(booking, now));
  const { shift, earnedEgp, topUpEgp, bonusEgp, tripsCount } = booking;
  return (
    <Column gap="sm">
      <Row wrap gap="xs" align="baseline" justify="space-between">
        <Money variant="headline" egp={earnedEgp} />
        <Hint>
          {t(standing === 'lost' ? 'statement.earned' : 'progress.of', {
            amount: format.money(shift.guaranteedMinEgp),
          })}
        </Hint>
      </Row>
      {standing !== 'lost' && (
        <ProgressBar
          height={10}
          label={t('progress.label')}
          value={earnedEgp / shift.guaranteedMinEgp}
          color={standing === 'passed' ? 'success' : 'accent'}
        />
      )}
      <Text variant="small">
        {t(`progress.${standing}`, { amount: format.money(topUpEgp), time: format.time(shift.start) })}
      </Text>
      {tripsCount > 0 && (
        <Text variant="label" color="success">
          {t('progress.bonus', { trips: t('trips', { count: tripsCount }), amount: format.money(bonusEgp) })}
        </Text>
      )}
    </Column>
  );
}
