import { Button, NativeSelect, Switch } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { BilingualFields, FormDialog } from '../../components/index.js';
import { useApiMutation, useAreas, useFormat } from '../../hooks/index.js';

export function NewAreaButton({ polygon, names, onDone }) {
  const { t } = useTranslation('areas');
  const { localized } = useFormat();
  const [naming, dialog] = useDisclosure();
  const governorates = useAreas().governorates.map((each) => ({ value: String(each.id), label: localized(each) }));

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
          initialValues={{ nameAr: names.nameAr, nameEn: names.nameEn, governorateId: '', open: false }}
          toBody={(values) => ({ ...values, governorateId: Number(values.governorateId) || null, polygon })}
          onDone={onDone}
          onClose={dialog.close}
        >
          {(form) => (
            <>
              <BilingualFields form={form} name="name" label={t('name')} />
              <NativeSelect
                label={t('governorate')}
                data={['', ...governorates]}
                {...form.getInputProps('governorateId')}
              />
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

export function ReshapeButton({ id, polygon }) {
  const { t } = useTranslation('areas');
  const navigate = useNavigate();
  const reshape = useApiMutation('opsUpdateArea', { done: t('saved'), onSuccess: () => navigate(`/areas?id=${id}`) });
  return (
    <Button
      disabled={!polygon}
      loading={reshape.isPending}
      onClick={() => reshape.mutate({ params: { id }, body: { polygon } })}
    >
      {t('import.replace')}
    </Button>
  );
}
