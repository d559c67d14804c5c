import { errorMessage } from '@sekka/core/contract/app.js';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { Welcome } from '../../components/auth/Welcome.js';
import { Banner, Button, FieldError, FormField, Screen } from '../../components/ui/index.js';
import { usePhoneForm } from '../../hooks/auth/usePhoneForm.js';
import { useSession } from '../../hooks/useAppData.js';

const ENDING_TONES = { account_deleted: 'success', account_moved: 'info' };

export function PhoneScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const endedBecause = useSession((session) => session.endedBecause);
  const { form, isSending, refusalOf, failure } = usePhoneForm(() => navigation.navigate('Verify'));
  const submitting = { enterKeyHint: 'send', onSubmitEditing: form.submitForm };

  const footer = (
    <>
      <FieldError>{failure}</FieldError>
      <Button label={t('phone.send')} busy={isSending} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen form footer={footer}>
      <Welcome />
      {endedBecause && (
        <Banner tone={ENDING_TONES[endedBecause] ?? 'warning'} text={errorMessage(endedBecause, i18n.language)} />
      )}
      <FormikProvider value={form}>
        <FormField
          ltr
          name="phone"
          label={t('phone.number')}
          prefix="+20"
          placeholder="10 1234 5678"
          inputMode="tel"
          autoComplete="tel"
          {...submitting}
          {...refusalOf('phone')}
        />
        <FormField
          ltr
          name="inviteCode"
          label={t('phone.inviteCode')}
          icon="gift-outline"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...submitting}
          {...refusalOf('inviteCode')}
        />
      </FormikProvider>
    </Screen>
  );
}
