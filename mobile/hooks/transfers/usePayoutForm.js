import { PAYOUT_KINDS, PayoutMethodInput } from '@sekka/core/contract/transfers.js';
import { looksComplete } from '@sekka/core/rules/wallet/payoutAccounts.js';
import { useFormik } from 'formik';
import { useApiMutation } from '../useApiMutation.js';
import { useValidate } from '../useValidate.js';

export function usePayoutForm(current) {
  const saving = useApiMutation('setPayoutMethod', { refreshes: ['getTransferQuote'] });
  const form = useFormik({
    initialValues: {
      kind: PAYOUT_KINDS.includes(current?.kind) ? current.kind : 'instapay',
      handle: '',
      bankName: '',
      iban: '',
    },
    validate: useValidate(PayoutMethodInput),
    onSubmit: (values) => void (saving.isPending || saving.mutate({ body: PayoutMethodInput.parse(values) })),
  });
  const { values, errors, touched } = form;
  const name = values.kind === 'bank' ? 'iban' : 'handle';
  const clean = PayoutMethodInput.safeParse(values).data?.[name];

  return {
    form,
    saving,
    hasTyping: Boolean(values.handle || values.iban || values.bankName),
    /** The field that holds the account. Its error waits until there is enough of it to judge. */
    account: {
      name,
      clean,
      error: !clean && (touched[name] || looksComplete(values[name])) ? errors[name] : undefined,
    },
    chooseKind(kind) {
      form.setTouched({}, false);
      form.setFieldValue('kind', kind);
    },
  };
}
