import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useCaptain, useConfig } from '../useAppData.js';
import { usePagedQuery } from '../usePagedQuery.js';

export const useReferrals = () => usePagedQuery('listReferrals');

export function useInviteCode() {
  const { t } = useTranslation('invite');
  const { adapters } = useServices();
  const { inviteCode: code } = useCaptain();
  const { androidStoreUrl, iosStoreUrl } = useConfig();
  const toast = useToast();
  const message = [t('message', { code }), androidStoreUrl, iosStoreUrl].filter(Boolean).join('\n');

  async function copy() {
    await setStringAsync(code);
    toast(t('copied'));
  }

  return { code, copy, share: () => adapters.share(message).catch(copy) };
}
