import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../context/DialogContext.js';
import { useFormat } from '../context/FormatContext.js';
import { useServices } from '../context/ServicesContext.js';

/** Gives `open({ url, app, text })`. If no `app` ('phone', 'whatsapp' or 'maps') takes the link, `text` can be copied. */
export function useOpenOrCopy() {
  const { t } = useTranslation('outside');
  const { adapters } = useServices();
  const format = useFormat();
  const dialog = useDialog();
  const toast = useToast();

  async function offerCopy(app, text) {
    const question = { title: t(`${app}.title`), text: `${t(`${app}.text`)}\n${format.ltr(text)}` };
    if (!(await dialog.confirm({ ...question, tone: 'warning', icon: 'copy', confirmLabel: t('copy') }))) return;
    await setStringAsync(text);
    toast(t('copied'));
  }

  return ({ url, app, text }) => adapters.links.open(url).catch(() => offerCopy(app, text));
}
