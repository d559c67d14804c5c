import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHasNetwork } from '../useAppData.js';

/** Each check as `{ name, isFine, isMending, mend }`, or null until the phone has answered. */
export function usePhoneCheck() {
  const { t } = useTranslation('phoneCheck');
  const { config, phoneCheck, realtime } = useServices();
  const toast = useToast();
  const results = useStore(phoneCheck.store, (state) => state.results);
  const hasNetwork = useHasNetwork();
  const isConnected = useStore(realtime.store, (state) => state.connected);

  const reconnect = () => config.refresh().then(realtime.checkLine);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (name) => (name === 'connection' ? reconnect() : phoneCheck.mend(name)),
    onError: () => toast(t('didNotOpen'), { tone: 'warning' }),
  });

  if (!results) return null;
  const connection = hasNetwork && isConnected ? 'fine' : 'problem';
  return Object.entries({ ...results, connection }).map(([name, result]) => ({
    name,
    isFine: result === 'fine',
    isMending: isPending && variables === name,
    mend: () => mutate(name),
  }));
}
