import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useHasNetwork } from '../../hooks/useAppData.js';
import { Banner, Field } from '../ui/index.js';

// Most codes are digits, but a platform may use letters. These keyboards open with the digits in view and have both.
const KEYBOARD = Platform.select({ android: 'visible-password', ios: 'numbers-and-punctuation' });

/** The customer's delivery code. `code` comes from `useDeliveryCode`. */
export function CodeField({ order, code }) {
  const { t } = useTranslation('delivery');
  const hasNetwork = useHasNetwork();
  if (order.codeResult === 'matched') return <Banner tone="success" text={t('code.matched')} />;
  if (!code.isOpen) return <Banner tone="warning" text={t('code.noTries')} />;
  return (
    <Field
      ltr
      icon="keypad"
      label={t('code.label')}
      value={code.text}
      error={code.fault && t(`code.${code.fault}`, { count: order.codeTriesLeft })}
      hint={!hasNetwork && t('code.noSignal')}
      maxLength={20}
      keyboardType={KEYBOARD}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={code.type}
    />
  );
}
