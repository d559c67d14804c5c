import { SegmentedControl, SimpleGrid } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaSelect, Panel } from '../../components/index.js';
import { Outline } from '../../components/map/Layers.jsx';
import { OutlineMap } from '../../components/map/OutlineMap.jsx';
import { PlaceField } from '../../components/map/PlaceField.jsx';
import { useAreas, useAreaShape, useUrlParam } from '../../hooks/index.js';
import { RoutePins } from './RoutePins.jsx';

const placed = (pin) => (pin?.lat ? pin : null);

/** The form's two pins, each null until it can be drawn. */
export const pinsOf = ({ store, drop }) => ({ store: placed(store), drop: placed(drop) });

/** With `fixedAreaId` the order exists already, so only the customer's pin can move. */
export function PinPicker({ form, fixedAreaId }) {
  const { t } = useTranslation('orders');
  const [areaId, setAreaId] = useUrlParam('area', useAreas().areas.find(({ open }) => open)?.id);
  const shape = useAreaShape(fixedAreaId ?? areaId);
  const movable = fixedAreaId ? ['drop'] : ['store', 'drop'];
  const [placing, setPlacing] = useState(movable[0]);
  const pins = pinsOf(form.values);

  function pick(place) {
    form.setFieldValue(placing, place);
    setPlacing('drop');
  }

  return (
    <Panel title={t('create.pins')} hint={t(fixedAreaId ? 'change.pinHint' : 'create.pinsHint')} pos="sticky" top={16}>
      {!fixedAreaId && (
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <AreaSelect openOnly allowDeselect={false} value={areaId} onChange={setAreaId} />
          <SegmentedControl
            aria-label={t('create.placing')}
            value={placing}
            onChange={setPlacing}
            data={[
              { value: 'store', label: t('store') },
              { value: 'drop', label: t('customer') },
            ]}
          />
        </SimpleGrid>
      )}
      <OutlineMap
        label={t('create.pins')}
        shapes={[shape]}
        points={Object.values(pins).filter(Boolean)}
        height={380}
        onPick={pick}
      >
        <Outline shape={shape} />
        <RoutePins {...pins} />
      </OutlineMap>
      <SimpleGrid cols={{ base: 1, xs: movable.length }}>
        {movable.map((pin) => (
          <PlaceField
            key={pin}
            label={t(`create.${pin}Pin`)}
            {...form.getInputProps(pin)}
            error={form.errors[pin] ?? form.errors[`${pin}Lat`]}
          />
        ))}
      </SimpleGrid>
    </Panel>
  );
}
