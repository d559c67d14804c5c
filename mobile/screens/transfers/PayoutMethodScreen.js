import { PAYOUT_KINDS } from '@sekka/core/contract/transfers.js';
import { spellAccount } from '@sekka/core/rules/wallet/payoutAccounts.js';
import { FormikProvider } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Destination, METHOD_ICONS } from '../../components/transfers/Destination.js';
import {
  Button,
  ChoiceGroup,
  ChoiceRow,
  FieldError,
  FormField,
  Header,
  Hint,
  Icon,
  Inset,
  Screen,
} from '../../components/ui/index.js';
import { useToast } from '../../context/DialogContext.js';
import { useFormat } from '../../context/FormatContext.js';
import { usePayoutForm } from '../../hooks/transfers/usePayoutForm.js';
import { useTransferQuote } from '../../hooks/transfers/useTransfers.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useWayBack } from '../../hooks/useWayBack.js';

const KEYBOARDS = {
  instapay: { inputMode: 'email', autoCapitalize: 'none', placeholder: 'name@instapay' },
  mobile_wallet: { inputMode: 'tel', placeholder: '010 1234 5678' },
  bank: { autoCapitalize: 'characters', placeholder: 'EG00 0000 0000 …' },
};

export function PayoutMethodScreen() {
  const { t } = useTranslation('transfers');
  const format = useFormat();
  const toast = useToast();
  const goBack = useWayBack();
  const { destination, pending } = useTransferQuote().data ?? {};
  const { form, saving, account, hasTyping, chooseKind } = usePayoutForm(destination);
  const { kind } = form.values;
  useLeaveGuard(hasTyping && !saving.isSuccess);

  const leave = useEffectEvent(() => {
    toast(t('method.saved'));
    goBack();
  });
  useEffect(() => {
    if (saving.isSuccess) leave();
  }, [saving.isSuccess]);

  const header = <Header title={t('method.title')} subtitle={t('method.subtitle')} onBack={goBack} />;
  const footer = (
    <>
      <FieldError>{saving.error?.message}</FieldError>
      <Button label={t('save')} busy={saving.isPending} onPress={form.submitForm} />
    </>
  );
  const hint = account.clean
    ? t('method.check', { account: format.ltr(spellAccount(account.clean)) })
    : t(`method.${kind}.hint`);

  return (
    <Screen form header={header} footer={footer}>
      {destination && (
        <Inset title={t('method.current')}>
          <Destination destination={destination} />
          {pending.length > 0 && <Hint>{t('method.pendingStays')}</Hint>}
        </Inset>
      )}
      <ChoiceGroup label={t('method.title')}>
        {PAYOUT_KINDS.map((each) => (
          <ChoiceRow
            key={each}
            icon={METHOD_ICONS[each]}
            label={t(`method.${each}.name`)}
            selected={each === kind}
            onPress={() => chooseKind(each)}
          />
        ))}
      </ChoiceGroup>
      <FormikProvider value={form}>
        <FormField
          ltr
          key={kind}
          autoFocus={form.dirty}
          name={account.name}
          label={t(`method.${kind}.field`)}
          hint={hint}
          error={account.error}
          trailing={account.clean && <Icon name="checkmark-circle" color="success" />}
          autoComplete="off"
          autoCorrect={false}
          {...KEYBOARDS[kind]}
        />
        {kind === 'bank' && <FormField name="bankName" label={t('method.bankName')} />}
      </FormikProvider>
    </Screen>
  );
}
