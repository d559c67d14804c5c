import { blockFor } from '@sekka/core/rules/gate.js';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { useConfig, useLive } from '../useAppData.js';

export function useGate() {
  const { adapters, config, live, signIn } = useServices();
  const settings = useConfig();
  const configError = useStore(config.store, (state) => (state.config ? null : state.error));
  const stateError = useLive((state) => (state.captain ? null : state.error));
  return {
    hasConfig: settings !== null,
    block: settings && blockFor(settings, adapters.settings.appVersion),
    awaitsCode: useStore(signIn.store, (state) => state.sent !== null),
    /** Why the settings or the captain's state could not be read, when there is no saved copy to open the app with. */
    error: configError ?? stateError,
    retry: () => Promise.all([config.refresh(), live.refresh()]),
  };
}
