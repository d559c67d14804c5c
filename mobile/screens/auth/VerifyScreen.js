import { errorMessage } from '@sekka/core/contract/app.js';
import { CODE } from '@sekka/core/contract/auth.js';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/auth/CodeField.js';
import { ResendLink } from '../../components/auth/ResendLink.js';
import { Button, Column, FieldError, Header, Pill, Row, Screen, Text, TextLink } from '../../components/ui/index.js';
import { useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useVerify } from '../../hooks/auth/useVerify.js';

export function VerifyScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const format = useFormat();
  const toast = useToast();
  const verify = useVerify({ onResent: () => toast(t('verify.resent')) });
  const { code, error, triesLeft } = verify;
  const isLocked = triesLeft === 0;

  function describeProblem() {
    if (error && error.code !== 'wrong_code') return error.message;
    if (isLocked) return errorMessage('too_many_tries', i18n.language);
    return error && code === '' ? t('verify.wrong') : null;
  }

  return (
    <Screen
      form
      header={<Header title={t('verify.title')} onBack={navigation.goBack} />}
      footer={
        <Button label={t('confirm')} disabled={!verify.confirm} busy={verify.isChecking} onPress={verify.confirm} />
      }
    >
      <Column gap="xxs">
        <Text color="quiet">{t('verify.sentTo')}</Text>
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="heading">{format.phone(verify.phone)}</Text>
          <TextLink label={t('verify.changeNumber')} onPress={() => navigation.goBack()} />
        </Row>
      </Column>
      <CodeField
        label={t('verify.code')}
        value={code}
        isWrong={error?.code === 'wrong_code' && code === ''}
        disabled={isLocked}
        onChangeText={verify.type}
      />
      <Row wrap gap="sm" justify="space-between">
        <FieldError style={{ flexShrink: 1 }}>{describeProblem()}</FieldError>
        {!isLocked && triesLeft < CODE.tries && (
          <Pill tone="warning" label={t('verify.triesLeft', { count: triesLeft })} />
        )}
      </Row>
      <ResendLink resendAt={verify.resendAt} busy={verify.isResending} onPress={verify.resend} />
    </Screen>
  );
}
