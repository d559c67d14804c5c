import { errorMessage } from '@sekka/core/contract/app.js';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch.js';
import { Banner, Button, Column, FieldError, FormField, Mark, Row, Screen, Text } from '../../components/ui/index.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { usePhoneForm } from '../../hooks/auth/usePhoneForm.js';
import { useSession } from '../../hooks/useAppData.js';

const SHORT_SCREEN = 680;

export function PhoneScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const styles = useStyles();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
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
      <Row justify={isShort ? 'space-between' : 'flex-end'}>
        {isShort && <Mark size={48} />}
        <LanguageSwitch />
      </Row>
      <Column gap="xl" align="center" style={!isShort && styles.welcome}>
        {!isShort && <Mark size={96} />}
        <Column gap="xs" style={styles.words}>
          <Text role="heading" variant={isShort ? 'headline' : 'title'} align={isShort ? 'start' : 'center'}>
            {t('phone.title')}
          </Text>
          <Text variant={isShort ? 'small' : 'body'} color="quiet" align={isShort ? 'start' : 'center'}>
            {t('phone.text')}
          </Text>
        </Column>
      </Column>
      {endedBecause && <Banner tone="warning" text={errorMessage(endedBecause, i18n.language)} />}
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

const useStyles = makeStyles(({ space }) => ({
  welcome: { paddingTop: space.xl, paddingBottom: space.xxl },
  words: { alignSelf: 'stretch' },
}));
