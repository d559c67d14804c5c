import { Alert, Button, FileButton, NativeSelect, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircle, IoShapesOutline } from 'react-icons/io5';
import { EmptyState, PageHeader, Panel } from '../../components/index.js';
import { useAreas, useUrlParam } from '../../hooks/index.js';
import { mergeShapes, readShapes } from './readShapes.js';
import { NewAreaButton, ReshapeButton } from './SaveOutline.jsx';
import { withNames } from './shapeNames.js';
import { ShapePicker } from './ShapePicker.jsx';

const MOST_PROBLEMS = 5;
const LANGUAGES = { nameAr: 'import.arabicNames', nameEn: 'import.englishNames' };

/** Each property is listed with a few of its values, since a name such as ADM2_EN says little. */
function NameKeys({ properties, keys, onChange }) {
  const { t } = useTranslation('areas');
  const options = properties
    .filter(({ key }) => key)
    .map(({ key, values }) => ({ value: key, label: `${key}: ${values.slice(0, 2).join(', ').slice(0, 40)}` }));
  return (
    <Stack gap={6}>
      {Object.entries(LANGUAGES).map(([name, label]) => (
        <NativeSelect
          key={name}
          label={t(label)}
          data={[{ value: '', label: t('import.noNames') }, ...options]}
          value={keys[name]}
          onChange={({ target }) => onChange({ ...keys, [name]: target.value })}
        />
      ))}
    </Stack>
  );
}

function Workbench({ file, replacedId }) {
  const [keys, setKeys] = useState(file.nameKeys);
  const [pickedIds, setPickedIds] = useState([]);
  const shapes = useMemo(() => file.shapes.map((shape) => withNames(shape, keys)), [file, keys]);
  const picked = useMemo(() => pickedIds.map((id) => shapes.find((shape) => shape.id === id)), [shapes, pickedIds]);
  const polygon = useMemo(() => mergeShapes(picked), [picked]);
  return (
    <ShapePicker
      shapes={shapes}
      picked={picked}
      merged={polygon}
      naming={file.properties.length > 0 && <NameKeys properties={file.properties} keys={keys} onChange={setKeys} />}
      onChange={(chosen) => setPickedIds(chosen.map(({ id }) => id))}
    >
      {replacedId ? (
        <ReshapeButton id={replacedId} polygon={polygon} />
      ) : (
        <NewAreaButton polygon={polygon} names={picked[0]} onDone={() => setPickedIds([])} />
      )}
    </ShapePicker>
  );
}

/** The file stays in the browser. Only the outline that is saved reaches the server. */
export function ImportAreas() {
  const { t } = useTranslation('areas');
  const { areaName } = useAreas();
  const [replacedId] = useUrlParam('replace');
  const forgetFile = useRef(null);
  const { mutate: read, data, error, isPending, submittedAt } = useMutation({ mutationFn: readShapes });

  function open(file) {
    if (file) read(file);
    // The input is reset so that the same file can be chosen again after it has been corrected.
    forgetFile.current();
  }

  const chooseFile = (
    <FileButton accept=".geojson,.json,.topojson,.kml,.kmz" resetRef={forgetFile} onChange={open}>
      {(props) => (
        <Button variant={data ? 'default' : 'filled'} loading={isPending} {...props}>
          {t(data ? 'import.another' : 'import.choose')}
        </Button>
      )}
    </FileButton>
  );

  return (
    <>
      <PageHeader
        title={replacedId ? t('import.replacing', { name: areaName(replacedId) ?? '' }) : t('import.title')}
        subtitle={t('import.subtitle')}
        back="/areas"
      >
        {data && chooseFile}
      </PageHeader>
      {error && (
        <Alert color="danger" icon={<IoAlertCircle size={20} />}>
          {t([`problems.${error.code}`, 'problems.unreadable'], error.values)}
          <div dir="ltr">{error.values?.detail}</div>
        </Alert>
      )}
      {data?.skipped > 0 && <Alert color="info">{t('import.skipped', { number: data.skipped })}</Alert>}
      {data?.refused.length > 0 && (
        <Alert color="warning" title={t('import.refused', { number: data.refused.length })}>
          {data.refused.slice(0, MOST_PROBLEMS).map(({ code, values }, index) => (
            <div key={index}>{t(`problems.${code}`, values)}</div>
          ))}
        </Alert>
      )}
      {data ? (
        <Workbench key={submittedAt} file={data} replacedId={replacedId} />
      ) : (
        <Panel>
          <EmptyState icon={IoShapesOutline} title={t('import.start')} text={t('import.startText')}>
            {chooseFile}
          </EmptyState>
        </Panel>
      )}
    </>
  );
}
