import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext.js';
import { useServices } from '../../context/ServicesContext.js';

/** Returns a function that asks the captain to confirm, says what would be left unsent, and then signs out. */
export function useSignOut() {
  const { t } = useTranslation('settings');
  const { delivery, outbox, session } = useServices();
  const dialog = useDialog();

  function consequence() {
    const count = outbox.store.getState().entries.length;
    if (count > 0) return `${t('signOut.unsent', { count })} ${t('signOut.keptForLater')}`;
    return t(delivery.store.getState().isOpenOnServer ? 'signOut.withOrder' : 'signOut.text');
  }

  return async () => {
    const question = { title: t('signOut.title'), text: consequence(), confirmLabel: t('signOut.confirm') };
    if (await dialog.confirm({ tone: 'danger', icon: 'log-out', ...question })) session.signOut();
  };
}
