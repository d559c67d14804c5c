import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useQueuedPayIns } from '../../hooks/wallet/usePayIn.js';
import { useDebt } from '../../hooks/wallet/useWallet.js';
import { EntryBanner } from '../outbox/EntryBanner.js';
import { Banner } from '../ui/index.js';

/** Receipts that have not yet moved the wallet, and the last one if it was turned down while a debt remains. */
export function PayInNews() {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const debt = useDebt();
  const queued = useQueuedPayIns();
  const sent = useApiQuery('listPayIns', { query: { limit: 5 } }).data?.items ?? [];
  const words = (key, { amountEgp }) => t(`payIn.${key}`, { amount: format.money(amountEgp) });
  return (
    <>
      {queued.map((entry) => (
        <EntryBanner key={entry.id} entry={entry} title={words('queued', entry.request.body)} />
      ))}
      {sent
        .filter(({ status }) => status === 'waiting')
        .map((payIn) => (
          <Banner key={payIn.id} icon="receipt" text={words('waiting', payIn)} />
        ))}
      {debt && sent[0]?.status === 'rejected' && (
        <Banner tone="warning" title={words('rejected', sent[0])} text={sent[0].reason} />
      )}
    </>
  );
}
