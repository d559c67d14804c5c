import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/support/PhotoField.js';
import { Button, Card, Field, FieldError, Header, Screen, SectionTitle, Text } from '../../components/ui/index.js';
import { PayInNews } from '../../components/wallet/PayInNews.js';
import { PayInPlaces } from '../../components/wallet/PayInPlaces.js';
import { useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { useWayBack } from '../../hooks/useWayBack.js';
import { usePayInForm } from '../../hooks/wallet/usePayIn.js';
import { useDebt } from '../../hooks/wallet/useWallet.js';

export function PayInScreen({ navigation }) {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const toast = useToast();
  const goBack = useWayBack();
  const debt = useDebt();
  const form = usePayInForm(() => {
    toast(t('payIn.saved'));
    goBack();
  });

  const subtitle = debt && `${t('youOwe')} ${format.money(debt.owedEgp)}`;
  const header = <Header title={t('payIn.title')} subtitle={subtitle} onBack={goBack} />;

  return (
    <Screen header={header}>
      <PayInNews />
      {debt && <Text variant="small">{t('payIn.why')}</Text>}
      <SectionTitle title={t('payIn.where')} />
      <PayInPlaces onAsk={() => navigation.navigate('Chat')} />
      <SectionTitle title={t('payIn.tell')} />
      <Card>
        <Field ltr label={t('payIn.amount')} inputMode="decimal" prefix={format.currency} {...form.amount} />
        <PhotoField
          photo={form.photo}
          label={t('payIn.photo')}
          hint={t('payIn.photoHint')}
          gallery={{ label: t('payIn.screenshot'), hint: t('payIn.screenshotHint') }}
        />
        <FieldError>{form.photoError}</FieldError>
        <Button
          icon="send"
          label={t('payIn.send')}
          busy={form.isSaving}
          disabled={form.photo.isTaking}
          onPress={form.send}
        />
      </Card>
    </Screen>
  );
}
