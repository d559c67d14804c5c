import { useForm } from '@mantine/form';
import { routes } from '@sekka/core/contract/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mistypedIn, schemaErrors } from '../utils/formErrors.js';
import { confirm } from '../utils/messages.jsx';
import { useApiMutation } from './useApiMutation.js';

/**
 * Mantine's `useForm`, checked by a route's own schema and sent to it. `toBody` turns the values into the body, and
 * `request` holds the rest (`params`, `file`). `validate` adds the form's own errors. `ask(values)` may give a question
 * to confirm before anything is sent. Give the result to `<Form>`.
 */
export function useApiForm(routeName, options) {
  const { initialValues, request, toBody = (values) => values, validate, ask, done, onDone } = options;
  const { i18n } = useTranslation();
  const [failure, setFailure] = useState(null);
  const form = useForm({ initialValues });
  const mutation = useApiMutation(routeName, { done, onSuccess: onDone, onError: undefined });

  function errorsOf(values) {
    const mistyped = mistypedIn(values);
    if (Object.keys(mistyped).length) return mistyped;
    const own = Object.entries(validate?.(values) ?? {}).filter(([, message]) => message);
    return { ...schemaErrors(routes[routeName].body, toBody(values), i18n), ...Object.fromEntries(own) };
  }

  async function submit(event) {
    event.preventDefault();
    event.stopPropagation();
    if (mutation.isPending) return;
    const element = event.currentTarget;

    /** An error goes beside its field, and under the form when no field of that name is on screen. */
    function show(errors, otherwise) {
      const field = [...element.querySelectorAll('[data-path]')].find(({ dataset }) => dataset.path in errors);
      form.setErrors(errors);
      setFailure(field ? null : otherwise);
      field?.focus();
    }

    const values = form.getValues();
    const errors = errorsOf(values);
    const [first] = Object.values(errors);
    show(errors, first);
    if (first) return;
    const question = ask?.(values);
    if (question && !(await confirm(question))) return;
    mutation.mutate(
      { ...request, body: toBody(values) },
      {
        onSuccess: () => form.resetDirty(values),
        onError: (error) => show(error.details?.fields ?? {}, error.message),
      },
    );
  }

  return { ...form, submit, failure, busy: mutation.isPending };
}
