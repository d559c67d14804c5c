import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Banner } from '../ui/index.js';

/** Shows from a failed transfer until the captain names another account or a transfer gets through. */
export function FailureBanner({ quote, onFix }) {
  const { t } = useTranslation('transfers');
  const format = useFormat();
  if (!quote?.lastFailure) return null;
  const account = format.ltr(quote.lastFailure.destination.masked.replaceAll(' ', '\u00a0'));
  const text = t(quote.destination ? 'failure.sameAccount' : 'failure.noAccount', { account });
  return <Banner tone="warning" text={text} action={{ label: t('failure.change'), onPress: onFix }} />;
}
