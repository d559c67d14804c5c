import { routes } from '@sekka/core/contract/app.js';
import { formatMobile } from '@sekka/core/rules/typing.js';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useServices } from '../../context/ServicesContext.js';
import { useValidate } from '../useValidate.js';

const Body = routes.requestCode.body;
const FIELD_OF_ERROR = {
  invalid_phone: 'phone',
  resend_too_soon: 'phone',
  too_many_codes: 'phone',
  invalid_invite_code: 'inviteCode',
};

export function usePhoneForm(onSent) {
  const { signIn } = useServices();
  const { sent } = signIn.store.getState();
  const request = useMutation({ mutationFn: (values) => signIn.requestCode(Body.parse(values)), onSuccess: onSent });
  const form = useFormik({
    initialValues: { phone: sent ? formatMobile(sent.phone) : '', inviteCode: sent?.inviteCode ?? '' },
    validate: useValidate(Body),
    onSubmit: (values) => void (request.isPending || request.mutate(values)),
  });

  // What the server said holds until the captain changes what they typed.
  const error = request.variables === form.values ? request.error : null;
  const field = FIELD_OF_ERROR[error?.code];
  return {
    form,
    isSending: request.isPending,
    refusalOf: (name) => (field === name ? { error: error.message } : null),
    failure: field ? null : error?.message,
  };
}
