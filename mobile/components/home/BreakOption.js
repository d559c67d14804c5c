import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useServerTime } from '../../hooks/useCountdown.js';
import { ChoiceRow, Text } from '../ui/index.js';

/** One length of break, with when it would end, or why it cannot be taken. */
export function BreakOption({ minutes, fits, selected, onPress }) {
  const { t } = useTranslation('home');
  const format = useFormat();
  const time = useServerTime((now) => format.time(now + minutes * MINUTE));
  const note = (
    <Text variant="caption" color="quiet">
      {fits ? t('break.until', { time }) : t('break.tooLong')}
    </Text>
  );
  return (
    <ChoiceRow
      label={format.minutes(minutes)}
      trailing={note}
      selected={selected && fits}
      disabled={!fits}
      onPress={onPress}
    />
  );
}
