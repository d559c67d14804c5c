import { minutesAwayAllowed } from '@sekka/core/rules/shifts/guarantee.js';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '../ui/index.js';

const NEARLY_SPENT = 0.75;

function toneOf(used, most) {
  if (used > most) return 'danger';
  return used >= most * NEARLY_SPENT ? 'warning' : 'neutral';
}

/** How much of each of its conditions a running shift has used up. */
export function Allowances({ booking: { shift, minutesAway, passedOffers } }) {
  const { t } = useTranslation('shifts');
  const pill = (words, icon, used, most) => (
    <Pill icon={icon} tone={toneOf(used, most)} label={t(words, { used, most })} />
  );
  const passedWords = shift.maxPassedOffers ? 'used.passed' : 'conditions.pass_zero';
  return (
    <Row wrap gap="sm">
      {shift.minAttendancePct > 0 && pill('used.away', 'timer', minutesAway, minutesAwayAllowed(shift))}
      {shift.maxPassedOffers != null && pill(passedWords, 'close-circle', passedOffers, shift.maxPassedOffers)}
    </Row>
  );
}
