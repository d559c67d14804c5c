import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { haptics } from '../../utils/haptics.js';

/** Going online: the location permission, the phone's own switch for it, notifications, and last the server's yes. */
export function useGoOnline() {
  const { t } = useTranslation('home');
  const { adapters, availability, permissions, queries } = useServices();
  const dialog = useDialog();

  async function switchGpsOn() {
    const words = { title: t('location.gps_off.title'), text: t('location.gps_off.text') };
    const choice = { confirmLabel: t('location.gps_off.action'), cancelLabel: t('notNow') };
    if (await dialog.confirm({ tone: 'warning', icon: 'location', ...words, ...choice })) await adapters.gps.enable();
    return adapters.gps.isEnabled();
  }

  async function goOnline() {
    if (!(await permissions.ask('location'))) return;
    if (!(await adapters.gps.isEnabled()) && !(await switchGpsOn())) return;
    // Asked before the first offer can come, so that it never covers one.
    await permissions.suggest('notifications');
    await availability.goOnline();
    haptics.success();
  }

  return useMutation({
    mutationFn: goOnline,
    onError(error) {
      if (error.code === 'area_closed') queries.refresh(['getArea']);
      dialog.alert({ tone: 'warning', title: t('stillOffline'), text: error.code ? error.message : t('failed.text') });
    },
  });
}
