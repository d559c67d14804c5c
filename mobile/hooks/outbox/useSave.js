import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext.js';

/** `const isSaved = await save(outbox.add(entry))`. When it gives false, the captain has been told. */
export function useSave() {
  const { t } = useTranslation('outbox');
  const dialog = useDialog();
  return async (saving) => {
    try {
      await saving;
      return true;
    } catch {
      dialog.alert({ tone: 'danger', title: t('notSaved.title'), text: t('notSaved.text') });
      return false;
    }
  };
}
