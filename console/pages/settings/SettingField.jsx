import { email } from '@sekka/core/contract/ops/staff.js';
import { tidy } from '@sekka/core/rules/typing.js';
import { useTranslation } from 'react-i18next';
import { AmountField, NumberField, TypedField } from '../../components/index.js';
import { mistyped } from '../../utils/formErrors.js';

function EmailsField({ value, onChange, ...props }) {
  const { t } = useTranslation('settings');
  function read(text) {
    const addresses = tidy(text)
      .split(/[\s,;،؛]+/)
      .filter(Boolean);
    const wrong = addresses.find((address) => !email.safeParse(address).success);
    return wrong ? mistyped(t('notAnEmail', { text: wrong })) : addresses;
  }
  const write = (addresses) => addresses.join(', ');
  return (
    <TypedField
      {...{ read, write }}
      value={value.length === 0 ? null : value}
      onChange={(next) => onChange(next ?? [])}
      {...props}
    />
  );
}

export function SettingField({ name, kind, ...inputProps }) {
  const { t } = useTranslation('settings');
  const props = { label: t(`fields.${name}.label`), description: t(`fields.${name}.hint`), ...inputProps };
  if (kind === 'text') return <TypedField read={tidy} {...props} />;
  if (kind === 'emails') return <EmailsField {...props} />;
  if (kind === 'egp') return <AmountField {...props} />;
  return <NumberField unit={kind === 'count' ? undefined : t(`units.${kind}`)} {...props} />;
}
