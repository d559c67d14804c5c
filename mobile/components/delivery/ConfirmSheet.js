import { LIMITS } from '@sekka/core/rules/limits.js';
import { cashDiffers, expectedCashEgp } from '@sekka/core/rules/orders/orderSteps.js';
import { Image } from 'expo-image';
import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { makeStyles } from '../../context/ThemeContext.js';
import { useDeliveryCode } from '../../hooks/delivery/useDeliveryCode.js';
import { useIsDense } from '../../hooks/delivery/useIsDense.js';
import { useValidate } from '../../hooks/useValidate.js';
import { cashForm, typedEgp } from '../../services/delivery/cash.js';
import { Banner, Button, Column, FormField, IconButton, Money, Row, Sheet, Text, TextLink } from '../ui/index.js';
import { cashAt } from './CashDue.js';
import { ChangeCalculator } from './ChangeCalculator.js';
import { CodeField } from './CodeField.js';
import { TapGuard } from './TapGuard.js';

function PhotoAndCash({ order, status, photoUri, onRetake }) {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const side = useIsDense() ? 56 : 84;
  const { kind, egp } = cashAt(order, status);
  return (
    <Row>
      <Image
        source={photoUri}
        alt={t(`entry.${status}`)}
        accessibilityLabel={t(`entry.${status}`)}
        cachePolicy="none"
        style={[styles.picture, { width: side, height: side }]}
      />
      <Column grow style={styles.due}>
        <Text variant="label">{t(egp > 0 ? `cash.${kind}` : `noCash.${kind}`)}</Text>
        {egp > 0 && <Money variant="headline" egp={egp} />}
      </Column>
      <IconButton icon="camera-reverse" label={t('outbox:retake')} onPress={onRetake} />
    </Row>
  );
}

/**
 * The photo of a step, with the cash that changed hands and the customer's code where there are any. What was typed
 * stays when the sheet is closed. A change that arrives now may come after the handover, so it need not be acknowledged.
 */
export function ConfirmSheet({ order, status, photoUri, visible, onRetake, onConfirm, onClose }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const code = useDeliveryCode(order);
  const skipsCode = useRef(false);
  const asksCode = status === 'delivered' && order.needsCode;
  const expectedEgp = expectedCashEgp(order, status);
  const schema = cashForm(order, status);
  const form = useFormik({
    initialValues: { cashEgp: format.amount(expectedEgp ?? 0), note: '' },
    enableReinitialize: true,
    validate: useValidate(schema),
    async onSubmit(values) {
      if (asksCode && !skipsCode.current && !(await code.check())) return;
      const { cashEgp, note } = schema.parse(values);
      await onConfirm({
        ...(expectedEgp !== null && { cashEgp }),
        ...(cashDiffers(order, { status, cashEgp }) && { note }),
        ...(code.value && { code: code.value }),
      });
    },
  });
  const cashEgp = typedEgp.safeParse(form.values.cashEgp).data;
  const differs = cashDiffers(order, { status, cashEgp });

  function submit({ withoutCode }) {
    skipsCode.current = withoutCode;
    form.submitForm();
  }

  const footer = (
    <TapGuard key={order.revision}>
      <Button
        icon="checkmark-sharp"
        label={t(`confirm.${status}.action`)}
        busy={form.isSubmitting}
        onPress={() => submit({ withoutCode: false })}
      />
    </TapGuard>
  );

  return (
    <FormikProvider value={form}>
      <Sheet visible={visible} title={t(`confirm.${status}.title`)} footer={footer} onClose={onClose}>
        {order.changedFrom && (
          <Banner
            tone="accent"
            icon="create"
            text={t('revision.late')}
            action={{ label: t('revision.show'), onPress: onClose }}
          />
        )}
        <PhotoAndCash order={order} status={status} photoUri={photoUri} onRetake={onRetake} />
        {asksCode && (
          <Column gap="xxs">
            <CodeField order={order} code={code} />
            {code.isOpen && code.fault && (
              <TextLink label={t('code.skip')} onPress={() => submit({ withoutCode: true })} />
            )}
          </Column>
        )}
        {status === 'delivered' && expectedEgp > 0 && <ChangeCalculator dueEgp={expectedEgp} />}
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
  picture: { borderRadius: radius.panel, backgroundColor: colors.fill },
  due: { gap: 0 },
}));
