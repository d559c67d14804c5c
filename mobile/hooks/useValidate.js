import { errorMessage, errors } from '@sekka/core/contract/app.js';
import { getIn, setIn } from 'formik';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Formik's `validate` from a schema of the contract, so a form and the server hold a field to one rule. */
export function useValidate(schema) {
  const { t, i18n } = useTranslation('shell');
  return useCallback(
    (values) => {
      function messageFor({ code, maximum, message, origin, path }) {
        if (message in errors) return errorMessage(message, i18n.language);
        if ((getIn(values, path) ?? '') === '') return errorMessage('required', i18n.language);
        return code === 'too_big' && origin === 'string' ? t('form.tooLong', { maximum }) : t('form.invalid');
      }
      const issues = schema.safeParse(values).error?.issues ?? [];
      // From the last to the first, so that a field is left with its first issue.
      return issues.reduceRight((found, issue) => setIn(found, issue.path.join('.'), messageFor(issue)), {});
    },
    [schema, t, i18n],
  );
}
