import { MONEY_ROUTES } from '../../services/work/wallet.js';
import { useApiMutation } from '../useApiMutation.js';
import { useApiQuery } from '../useApiQuery.js';
import { usePagedQuery } from '../usePagedQuery.js';

export const useTransfers = () => usePagedQuery('listTransfers');

export const useTransfer = (id) => useApiQuery('getTransfer', { params: { id } });

/** Also how the app knows the payout method: masked, so that no account number is ever saved on the phone. */
export const useTransferQuote = (options) => useApiQuery('getTransferQuote', {}, options);

export const useRequestTransfer = (onSuccess) =>
  useApiMutation('requestTransfer', { refreshes: MONEY_ROUTES, onSuccess });
