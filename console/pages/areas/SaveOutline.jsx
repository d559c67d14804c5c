import { Button, NativeSelect, Switch } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import { BilingualFields, FormDialog, LeaveGuard } from '../../components/index.js';
import { useApiMutation, useAreas, useFormat } from '../../hooks/index.js';

export function GovernorateField({ form }) {
  const { t } = useTranslation('areas');
  const { localized } = useFormat();
  const governorates = useAreas().governorates.map((each) => ({ value: String(each.id), label: localized(each) }));
  return (
    <NativeSelect label={t('governorate')} data={['', ...governorates]} {...form.getInputProps('governorateId')} />
  );
}

export const withGovernorateNumber = (values) => ({ ...values, governorateId: Number(values.governorateId) || null });

export function NewAreaButton({ polygon, names: { nameAr = '', nameEn = '' } = {}, onDone }) {
  const { t } = useTranslation('areas');
  const [naming, dialog] = useDisclosure();

  return (
    <>
      <Button disabled={!polygon} onClick={dialog.open}>
        {t('import.make')}
      </Button>
      {naming && (
        <FormDialog
          route="opsCreateArea"
          size="lg"
          title={t('import.make')}
          done={t('import.made')}
          initialValues={{ nameAr, nameEn, governorateId: '', open: false }}
          toBody={(values) => ({ ...withGovernorateNumber(values), polygon })}
          onDone={onDone}
          onClose={dialog.close}
        >
          {(form) => (
            <>
              <BilingualFields form={form} name="name" label={t('name')} />
              <GovernorateField form={form} />
              <Switch
                label={t('import.openNow')}
                color="success"
                {...form.getInputProps('open', { type: 'checkbox' })}
              />
            </>
          )}
        </FormDialog>
      )}
    </>
  );
}

/** While the outline is `unsaved`, leaving the page asks first. */
export function ReshapeButton({ id, polygon, unsaved = false }) {
  const { t } = useTranslation('areas');
  const reshape = useApiMutation('opsUpdateArea', { done: t('saved') });
  if (reshape.isSuccess) return <Navigate to={`/areas?id=${id}`} />;
  return (
    <>
      <Button
        disabled={!polygon}
        loading={reshape.isPending}
        onClick={() => reshape.mutate({ params: { id }, body: { polygon } })}
      >
        {t('import.replace')}
      </Button>
      <LeaveGuard when={unsaved} />
    </>
  );
}
