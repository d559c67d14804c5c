import { Button, Checkbox, NativeSelect, Textarea, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { VEHICLE_TYPES } from '@sekka/core/contract/enums.js';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/index.js';
import { useStaff } from '../../hooks/index.js';

/** A button with its dialog, for the roles that may call `route`. `words` holds its title, hint and toast. */
function CaptainAction({ captain, route, words, look = { variant: 'default' }, children = () => null, ...props }) {
  const { t } = useTranslation('captains');
  const [isOpen, { open, close }] = useDisclosure();
  if (!useStaff().can(route) || captain.erasedAt) return null;
  const [title, hint, done] = ['title', 'hint', 'done'].map((key) => t(`${words}.${key}`));
  return (
    <>
      <Button {...look} onClick={open}>
        {title}
      </Button>
      {isOpen && (
        <FormDialog
          {...{ route, title, hint, done }}
          request={{ params: { id: captain.id } }}
          submitLabel={title}
          onClose={close}
          {...props}
        >
          {children}
        </FormDialog>
      )}
    </>
  );
}

const GRAVE = { tone: 'danger', look: { variant: 'outline', color: 'danger' } };

export function CorrectButton({ captain }) {
  const { t } = useTranslation('captains');
  const { name } = captain;
  const vehicleType = captain.pendingVehicleType ?? captain.vehicleType;
  if (!name || !vehicleType) return null;
  const vehicles = VEHICLE_TYPES.map((value) => ({ value, label: t(`vehicle.${value}`) }));
  return (
    <CaptainAction captain={captain} route="opsUpdateCaptain" words="correct" initialValues={{ name, vehicleType }}>
      {(form) => (
        <>
          <TextInput label={t('name')} autoComplete="off" {...form.getInputProps('name')} />
          <NativeSelect label={t('rides')} data={vehicles} {...form.getInputProps('vehicleType')} />
        </>
      )}
    </CaptainAction>
  );
}

export function MoveButton({ captain }) {
  const { t } = useTranslation('captains');
  const initialValues = { phone: '', reason: '', replacesSignUp: false };
  return (
    <CaptainAction captain={captain} route="opsMoveCaptain" words="move" initialValues={initialValues}>
      {(form) => (
        <>
          <TextInput label={t('move.phone')} type="tel" autoComplete="off" {...form.getInputProps('phone')} />
          <Textarea label={t('move.reason')} description={t('move.reasonHint')} {...form.getInputProps('reason')} />
          <Checkbox label={t('move.replacesSignUp')} {...form.getInputProps('replacesSignUp', { type: 'checkbox' })} />
        </>
      )}
    </CaptainAction>
  );
}

export function SuspendButton({ captain }) {
  const { t } = useTranslation('applications');
  return (
    <CaptainAction
      captain={captain}
      route="opsSuspendCaptain"
      words="suspend"
      initialValues={{ reason: '' }}
      {...GRAVE}
    >
      {(form) => <Textarea label={t('reason')} description={t('captainReads')} {...form.getInputProps('reason')} />}
    </CaptainAction>
  );
}

export const ReinstateButton = ({ captain }) => (
  <CaptainAction captain={captain} route="opsReinstateCaptain" words="reinstate" />
);

export const EraseButton = ({ captain }) => (
  <CaptainAction captain={captain} route="opsEraseCaptain" words="erase" {...GRAVE} />
);
