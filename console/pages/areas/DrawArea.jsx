import { Alert, Button, Grid, SegmentedControl, Text } from '@mantine/core';
import { errorMessage } from '@sekka/core/contract/index.js';
import { circleAround, crossesItself } from '@sekka/core/rules/places/outlines.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard, NumberField, PageHeader, Panel, QueryView } from '../../components/index.js';
import { EditableOutline, NewOutline } from '../../components/map/Drawing.jsx';
import { Outline, Pin } from '../../components/map/Layers.jsx';
import { OutlineMap } from '../../components/map/OutlineMap.jsx';
import { PlaceField } from '../../components/map/PlaceField.jsx';
import { useApiQuery, useAreas, useUrlParam } from '../../hooks/index.js';
import { NewAreaButton, ReshapeButton } from './SaveOutline.jsx';
import { useOpenShapes } from './useOpenShapes.js';

const RADIUS_KM = { least: 0.2, most: 50 };
const USUAL_RADIUS_KM = 3;

/** Edits the outline of `area`, or draws that of a new one. */
function Workbench({ area }) {
  const { t, i18n } = useTranslation('areas');
  const neighbours = useOpenShapes()?.filter(({ id }) => id !== area?.id) ?? [];
  const [way, setWay] = useState('corners');
  const [place, setPlace] = useState(null);
  const [radius, setRadius] = useState(USUAL_RADIUS_KM);
  // The handles are put on `start`, and `edited` is what has become of it since.
  const [{ start, edited = start }, setDrawing] = useState({ start: area?.polygon });

  const centre = place?.lat ? place : null;
  const isRadius = radius >= RADIUS_KM.least && radius <= RADIUS_KM.most;
  const circle = useMemo(() => (centre && isRadius ? circleAround(centre, radius) : null), [centre, isRadius, radius]);
  const isCircle = way === 'circle';
  const outline = isCircle ? circle : edited;
  const isCrossed = useMemo(() => Boolean(outline) && crossesItself(outline), [outline]);
  const isUnsaved = Boolean(outline) && outline !== area?.polygon;
  const polygon = isUnsaved && !isCrossed ? outline : null;

  function chooseWay(next) {
    if (next === 'corners' && circle && !start) setDrawing({ start: circle });
    setWay(next);
  }

  function clear() {
    setDrawing({});
    setPlace(null);
  }

  return (
    <Grid gap="lg">
      <Grid.Col span={{ base: 12, md: 3.5 }}>
        <Panel>
          <SegmentedControl
            aria-label={t('draw.way')}
            data={['corners', 'circle'].map((value) => ({ value, label: t(`draw.ways.${value}`) }))}
            value={way}
            onChange={chooseWay}
          />
          <Text size="sm" c="dimmed">
            {t(`draw.hints.${start && !isCircle ? 'adjust' : way}`)}
          </Text>
          <PlaceField
            label={t(isCircle ? 'draw.centre' : 'draw.goTo')}
            value={place}
            error={place?.mistyped}
            onChange={setPlace}
          />
          {isCircle && (
            <NumberField
              label={t('draw.radius')}
              unit={t('settings:units.km')}
              value={radius}
              error={!isRadius && t('draw.radiusProblem', RADIUS_KM)}
              onChange={setRadius}
            />
          )}
          {isCrossed && <Alert color="danger">{errorMessage('shape_crosses_itself', i18n.language)}</Alert>}
          {area ? (
            <ReshapeButton id={area.id} polygon={polygon} unsaved={isUnsaved} />
          ) : (
            <>
              <NewAreaButton polygon={polygon} onDone={clear} />
              <LeaveGuard when={isUnsaved} />
            </>
          )}
          {start && !isCircle && (
            <Button variant="default" onClick={() => setDrawing({})}>
              {t('draw.startAgain')}
            </Button>
          )}
        </Panel>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 8.5 }}>
        <Panel p="sm">
          <OutlineMap
            label={t('draw.map')}
            shapes={[circle ?? area?.polygon].filter(Boolean)}
            height="max(380px, 100dvh - 175px)"
            margin={70}
            onPick={isCircle ? setPlace : undefined}
          >
            {neighbours.map(({ id, polygon: shape }) => (
              <Outline key={id} shape={shape} chosen={false} />
            ))}
            {centre && <Pin at={centre} color="accent" size={13} />}
            {isCircle && <Outline shape={circle} />}
            {!isCircle && !start && <NewOutline onDrawn={(drawn) => setDrawing({ start: drawn })} />}
            {!isCircle && start && (
              <EditableOutline from={start} onChange={(changed) => setDrawing({ start, edited: changed })} />
            )}
          </OutlineMap>
        </Panel>
      </Grid.Col>
    </Grid>
  );
}

export function DrawArea() {
  const { t } = useTranslation('areas');
  const { areaName } = useAreas();
  const [id] = useUrlParam('replace');
  const query = useApiQuery('getArea', { params: { id } }, { enabled: Boolean(id), live: false });
  return (
    <>
      <PageHeader
        title={id ? t('draw.editing', { name: areaName(id) ?? '' }) : t('draw.title')}
        subtitle={t('draw.subtitle')}
        back="/areas"
      />
      {id ? <QueryView query={query}>{(area) => <Workbench area={area} />}</QueryView> : <Workbench />}
    </>
  );
}
