import { needsNote } from '@sekka/core/contract/support.js';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { EmergencyCalls } from '../../components/emergency/EmergencyCalls.js';
import { CategoryField } from '../../components/support/CategoryField.js';
import { PhotoField } from '../../components/support/PhotoField.js';
import { Subject } from '../../components/support/Subject.js';
import { Button, FormField, Header, Hint, Screen } from '../../components/ui/index.js';
import { useReport } from '../../hooks/support/useReport.js';
import { useHasNetwork } from '../../hooks/useAppData.js';

const NO_SUBJECT = {};

/** Takes `{ orderId }`, or `{ question: true }` with an `orderId`, a `transactionId` or a `bookingId`. */
export function ReportProblemScreen({ navigation, route: { params: subject = NO_SUBJECT } }) {
  const { t } = useTranslation('support');
  const hasNetwork = useHasNetwork();
  const { form, photo, about } = useReport(subject, () => navigation.replace('Chat'));
  const { category } = form.values;
  const words = subject.question ? 'question' : 'report';

  const footer = (
    <Button
      icon="send"
      label={t('report.send')}
      disabled={!category || photo.isTaking}
      busy={form.isSubmitting}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen form header={<Header title={t(`${words}.title`)} onBack={navigation.goBack} />} footer={footer}>
      <FormikProvider value={form}>
        <Subject about={about} />
        {!subject.question && <CategoryField />}
        {category === 'accident' && <EmergencyCalls title={t('report.hurt')} />}
        {Boolean(category) && (
          <>
            <FormField multiline name="note" label={t(needsNote(category) ? `${words}.note` : 'report.optionalNote')} />
            <PhotoField photo={photo} />
            <Hint>{t(hasNetwork ? 'report.next' : 'report.noSignal')}</Hint>
          </>
        )}
      </FormikProvider>
    </Screen>
  );
}
