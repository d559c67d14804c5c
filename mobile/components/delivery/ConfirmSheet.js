import { LIMITS } from '@sekka/core/rules/limits.js';
import { cashDiffers, expectedCashEgp } from '@sekka/core/rules/orderSteps.js';
import { Image } from 'expo-image';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useValidate } from '../../hooks/useValidate.js';
import { cashForm, typedEgp } from '../../services/delivery/cash.js';
import { Button, FormField, Row, Sheet } from '../ui/index.js';
import { TapGuard } from './TapGuard.js';
import { CashDue } from './TaskCard.js';

/** The photo of a step and, where cash changed hands, its amount. What was typed stays when the sheet is closed. */
export function ConfirmSheet({ order, status, photoUri, visible, onRetake, onConfirm, onClose }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const styles = useStyles();
  const expectedEgp = expectedCashEgp(order, status);
  const schema = cashForm(order, status);
  const form = useFormik({
    initialValues: { cashEgp: format.amount(expectedEgp ?? 0), note: '' },
    validate: useValidate(schema),
    onSubmit(values) {
      const { cashEgp, note } = schema.parse(values);
      return onConfirm({
        ...(expectedEgp !== null && { cashEgp }),
        ...(cashDiffers(order, { status, cashEgp }) && { note }),
      });
    },
  });
  const cashEgp = typedEgp.safeParse(form.values.cashEgp).data;
  const differs = cashDiffers(order, { status, cashEgp });

  const footer = (
    <TapGuard>
      <Button
        icon="checkmark-sharp"
        label={t(`confirm.${status}.action`)}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </TapGuard>
  );

  return (
    <FormikProvider value={form}>
      <Sheet visible={visible} title={t(`confirm.${status}.title`)} footer={footer} onClose={onClose}>
        <Row justify="space-between">
          <Image
            source={photoUri}
            alt={t(`entry.${status}`)}
            accessibilityLabel={t(`entry.${status}`)}
            cachePolicy="none"
            style={styles.picture}
          />
          <Button
            compact
            pill
            variant="soft"
            icon="camera"
            label={t('outbox:retake')}
            style={styles.retake}
            onPress={onRetake}
          />
        </Row>
        <CashDue order={order} />
        {expectedEgp > 0 && (
          <FormField
            ltr
            selectTextOnFocus
            name="cashEgp"
            label={t(`confirm.${status}.amount`)}
            hint={
              differs &&
              t(cashEgp < expectedEgp ? 'confirm.shortHint' : 'confirm.overHint', {
                amount: format.money(Math.abs(expectedEgp - cashEgp)),
              })
            }
            prefix={format.currency}
            inputMode="decimal"
          />
        )}
        {differs && <FormField name="note" label={t('confirm.why')} maxLength={LIMITS.noteLength} />}
      </Sheet>
    </FormikProvider>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  picture: { width: 96, height: 84, borderRadius: radius.panel, backgroundColor: colors.fill },
  retake: { flexShrink: 1 },
}));
