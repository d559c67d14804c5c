import { SECOND } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useCountdown } from '../../hooks/useCountdown.js';
import { TextLink } from '../ui/index.js';

export function ResendLink({ resendAt, busy, onPress }) {
  const { t } = useTranslation('auth');
  const format = useFormat();
  const seconds = useCountdown(resendAt);
  return (
    <TextLink
      icon={seconds > 0 ? 'time-outline' : 'refresh'}
      label={seconds > 0 ? t('verify.resendIn', { time: format.countdown(seconds * SECOND) }) : t('verify.resend')}
      disabled={seconds > 0 || busy}
      onPress={onPress}
    />
  );
}
