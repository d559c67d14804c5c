import { HOUR } from '@sekka/core/rules/time.js';
import { useApiQuery } from '../useApiQuery.js';
import { useAvailability, useLive } from '../useAppData.js';

/** The version of terms newer than those accepted, or null. They wait until the captain has stopped working. */
export function useNewTerms() {
  const accepted = useLive(({ captain }) => captain?.termsVersion);
  const mayAsk = useAvailability() === 'offline' && Boolean(accepted);
  const { data } = useApiQuery('getTermsVersion', {}, { enabled: mayAsk, staleTime: HOUR });
  return mayAsk && data?.version > accepted ? data.version : null;
}
