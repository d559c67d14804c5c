import { isOlder } from '@sekka/core/rules/gate.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useConfig, useLive } from '../useAppData.js';

/** Gives what opens the app's page in this phone's store, or null where operations has set no address. */
export function useOpenStore(onFailure) {
  const { adapters } = useServices();
  const url = useConfig()?.[`${adapters.settings.platform}StoreUrl`];
  return url ? () => adapters.links.open(url).catch(onFailure) : null;
}

/** Tells of each newer version once while the app is open, and never while an offer could come or an order is under way. */
export function useUpdateOffer(isAppOpen) {
  const { t } = useTranslation('shell');
  const { appVersion } = useServices().adapters.settings;
  const dialog = useDialog();
  const toast = useToast();
  const openStore = useOpenStore(() => toast(t('update.findInStore'), { tone: 'info' }));
  const latest = useConfig()?.latestVersion;
  const isWorking = useLive(({ captain }) => Boolean(captain) && captain.availability !== 'offline');
  const told = useRef(null);

  const tell = useEffectEvent(async () => {
    const news = { icon: 'sparkles', title: t('update.availableTitle') };
    if (!openStore) return dialog.alert({ ...news, text: t('update.findInStore') });
    const choice = { text: t('update.availableText'), confirmLabel: t('update.now'), cancelLabel: t('notNow') };
    if (await dialog.confirm({ ...news, ...choice })) openStore();
  });

  useEffect(() => {
    if (!isAppOpen || isWorking || !latest || told.current === latest || !isOlder(appVersion, latest)) return;
    told.current = latest;
    tell();
  }, [appVersion, isAppOpen, isWorking, latest]);
}
