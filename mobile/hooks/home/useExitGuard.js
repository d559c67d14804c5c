import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useDialog } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';

/** Android's back button closes the app from Home, which would leave a captain online with no offer able to reach them. */
export function useExitGuard(isOnline) {
  const { t } = useTranslation('home');
  const { availability } = useServices();
  const dialog = useDialog();

  useFocusEffect(
    useCallback(() => {
      if (!isOnline || Platform.OS !== 'android') return undefined;

      async function askFirst() {
        const words = { title: t('exit.title'), text: t('exit.text') };
        const choice = { confirmLabel: t('exit.confirm'), cancelLabel: t('exit.stay') };
        if (!(await dialog.confirm({ icon: 'power', ...words, ...choice }))) return;
        await availability.goOffline();
        BackHandler.exitApp();
      }

      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        askFirst();
        return true;
      });
      return () => subscription.remove();
    }, [availability, dialog, isOnline, t]),
  );
}
