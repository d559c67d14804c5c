import { PasswordInput, Radio, Stack, TextInput } from '@mantine/core';
import { STAFF_ROLES } from '@sekka/core/contract/enums.js';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/index.js';

function NameAndRole({ form, children }) {
  const { t } = useTranslation('staff');
  return (
    <>
      <TextInput label={t('name')} autoComplete="off" {...form.getInputProps('name')} />
      {children}
      <Radio.Group label={t('roleLabel')} {...form.getInputProps('role')}>
        <Stack gap="xs" mt={4}>
          {STAFF_ROLES.map((role) => (
            <Radio key={role} value={role} label={t(`role.${role}`)} description={t(`may.${role}`)} />
          ))}
        </Stack>
      </Radio.Group>
    </>
  );
}

function NewPassword({ form, label }) {
  const { t } = useTranslation('shell');
  const props = { label, description: t('password.rule'), ...form.getInputProps('password') };
  return <PasswordInput autoComplete="new-password" defaultVisible {...props} />;
}

export function CreateDialog({ onClose }) {
  const { t } = useTranslation('staff');
  return (
    <FormDialog
      route="opsCreateStaff"
      title={t('create.title')}
      done={t('create.done')}
      initialValues={{ name: '', email: '', password: '', role: 'support' }}
      onClose={onClose}
    >
      {(form) => (
        <NameAndRole form={form}>
          <TextInput label={t('email')} inputMode="email" autoComplete="off" {...form.getInputProps('email')} />
          <NewPassword form={form} label={t('create.password')} />
        </NameAndRole>
      )}
    </FormDialog>
  );
}

export function ChangeDialog({ member: { id, name, role }, onClose }) {
  const { t } = useTranslation('staff');
  return (
    <FormDialog
      route="opsUpdateStaff"
      request={{ params: { id } }}
      title={t('change.title')}
      hint={t('change.hint')}
      done={t('saved')}
      initialValues={{ name, role }}
      onClose={onClose}
    >
      {(form) => <NameAndRole form={form} />}
    </FormDialog>
  );
}

export function ResetDialog({ member: { id, name }, onClose }) {
  const { t } = useTranslation('staff');
  return (
    <FormDialog
      route="opsResetPassword"
      request={{ params: { id } }}
      title={t('reset.title')}
      hint={t('reset.hint', { name })}
      done={t('reset.done')}
      initialValues={{ password: '' }}
      onClose={onClose}
    >
      {(form) => <NewPassword form={form} label={t('shell:password.new')} />}
    </FormDialog>
  );
}
