import { dateInput } from '@sekka/core/contract/fields.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from './TypedFields.jsx';

const isDate = (value) => dateInput.safeParse(value).success;

/**
 * A date field for a list. Text that is not a date filters nothing, and shows an error once the field loses the focus.
 */
export function DateFilter({ value, onChange, error, ...props }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const [hasFocus, setFocus] = useState(false);
  function change(next) {
    setTyped(next);
    onChange(isDate(next) ? next : null);
  }
  function leave() {
    setFocus(false);
    if (isDate(typed)) setTyped(null);
  }
  return (
    <DateField
      w={170}
      echo={null}
      value={typed ?? value}
      error={typed && !isDate(typed) && !hasFocus ? t('form.date.problem') : error}
      onChange={change}
      onFocus={() => setFocus(true)}
      onBlur={leave}
      {...props}
    />
  );
}
