import { Alert, Button, FileButton } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircle, IoShapesOutline } from 'react-icons/io5';
import { EmptyState, PageHeader, Panel } from '../../components/index.js';
import { useAreas, useUrlParam } from '../../hooks/index.js';
import { mergeShapes, readShapes } from './readShapes.js';
import { NewAreaButton, ReshapeButton } from './SaveOutline.jsx';
import { ShapePicker } from './ShapePicker.jsx';

function Workbench({ shapes, replacedId }) {
  const [picked, setPicked] = useState([]);
  const polygon = useMemo(() => mergeShapes(picked), [picked]);
  return (
    <ShapePicker shapes={shapes} picked={picked} merged={polygon} onChange={setPicked}>
      {replacedId ? (
        <ReshapeButton id={replacedId} polygon={polygon} />
      ) : (
        <NewAreaButton polygon={polygon} names={picked[0]} onDone={() => setPicked([])} />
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
  const { mutate: read, data, error, isPending } = useMutation({ mutationFn: readShapes });

  function open(file) {
    if (file) read(file);
    // Or the same file could not be chosen again once it has been mended.
    forgetFile.current();
  }

  const chooseFile = (
    <FileButton accept=".geojson,.json" resetRef={forgetFile} onChange={open}>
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
          {t([`problems.${error.code}`, 'problems.notGeoJson'], error.values)}
          <div dir="ltr">{error.values?.detail}</div>
        </Alert>
      )}
      {data?.skipped > 0 && <Alert color="info">{t('import.skipped', { number: data.skipped })}</Alert>}
      {data ? (
        <Workbench shapes={data.shapes} replacedId={replacedId} />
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
