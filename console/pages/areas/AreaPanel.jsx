import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { BilingualFields, confirm, FormDialog, Panel } from '../../components/index.js';
import { Outline } from '../../components/map/Layers.jsx';
import { OutlineMap } from '../../components/map/OutlineMap.jsx';
import { useApiMutation, useAreaShape, useFormat } from '../../hooks/index.js';
import { GovernorateField, withGovernorateNumber } from './SaveOutline.jsx';

function RemoveButton({ id, name }) {
  const { t } = useTranslation('areas');
  const remove = useApiMutation('opsRemoveArea', { done: t('removing.done') });
  const question = { title: t('removing.title', { name }), text: t('removing.text'), tone: 'danger' };
  return (
    <Button
      size="xs"
      variant="outline"
      color="danger"
      loading={remove.isPending}
      onClick={async () => (await confirm(question)) && remove.mutate({ params: { id } })}
    >
      {t('removing.action')}
    </Button>
  );
}

export function AreaPanel({ area }) {
  const { t } = useTranslation('areas');
  const { id, nameAr, nameEn, governorateId } = area;
  const name = useFormat().localized(area);
  const shape = useAreaShape(id);
  const [isEditing, editing] = useDisclosure();

  return (
    <Panel title={name} actions={<RemoveButton id={id} name={name} />} pos="sticky" top={16}>
      <OutlineMap label={name} shapes={[shape]} height={400}>
        <Outline shape={shape} />
      </OutlineMap>
      <Group gap="xs">
        <Button size="xs" variant="default" onClick={editing.open}>
          {t('edit')}
        </Button>
        <Button size="xs" variant="default" component={Link} to={`/areas/draw?replace=${id}`}>
          {t('redraw')}
        </Button>
        <Button size="xs" variant="default" component={Link} to={`/areas/import?replace=${id}`}>
          {t('reshape')}
        </Button>
      </Group>
      {isEditing && (
        <FormDialog
          route="opsUpdateArea"
          request={{ params: { id } }}
          title={t('edit')}
          size="lg"
          initialValues={{ nameAr, nameEn, governorateId: String(governorateId) }}
          toBody={withGovernorateNumber}
          onClose={editing.close}
        >
          {(form) => (
            <>
              <BilingualFields form={form} name="name" label={t('name')} />
              <GovernorateField form={form} />
            </>
          )}
        </FormDialog>
      )}
    </Panel>
  );
}
