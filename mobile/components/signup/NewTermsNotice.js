import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext.js';
import { useNewTerms } from '../../hooks/signup/useNewTerms.js';

/** Puts newly published terms to the captain, once each time the app is opened until they are accepted. */
export function NewTermsNotice() {
  const { t } = useTranslation('signup');
  const navigation = useNavigation();
  const dialog = useDialog();
  const version = useNewTerms();
  const shown = useRef(null);

  const offerReading = useEffectEvent(async () => {
    const willRead = await dialog.confirm({
      icon: 'document-text',
      title: t('terms.changed.title'),
      text: t('terms.changed.text'),
      confirmLabel: t('terms.changed.read'),
      cancelLabel: t('notNow'),
    });
    if (willRead) navigation.navigate('Terms');
  });

  useEffect(() => {
    if (!version || shown.current === version) return;
    shown.current = version;
    offerReading();
  }, [version]);

  return null;
}
