import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext.js';

/** Asks before a screen is left with something typed and not saved. */
export function useLeaveGuard(isUnsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  usePreventRemove(isUnsaved, async ({ data }) => {
    const question = { title: t('leave.title'), text: t('leave.text'), confirmLabel: t('leave.confirm') };
    if (await dialog.confirm({ ...question, tone: 'warning' })) navigation.dispatch(data.action);
  });
}
