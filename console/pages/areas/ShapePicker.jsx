import { Anchor, Checkbox, Grid, ScrollArea, Text } from '@mantine/core';
import { searchKey } from '@sekka/core/rules/typing.js';
import L from 'leaflet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel, SearchField, UserText } from '../../components/index.js';
import { Outline } from '../../components/map/Layers.jsx';
import { cornersOf, OutlineMap } from '../../components/map/OutlineMap.jsx';
import { mapLink } from '../../utils/places.js';

const MOST_LISTED = 100;

/** Around Cairo a file with latitude and longitude swapped still lies in Egypt, so only a street map shows it. */
function PlaceCheck({ shape }) {
  const { t } = useTranslation('areas');
  return (
    <Anchor href={mapLink(L.latLngBounds(cornersOf(shape)).getCenter())} target="_blank" rel="noreferrer" inherit>
      {t('import.check')}
    </Anchor>
  );
}

/** Shapes are picked by name or on the map. The children are what can be done with the `merged` outline. */
export function ShapePicker({ shapes, picked, merged, naming, onChange, children }) {
  const { t } = useTranslation('areas');
  const [search, setSearch] = useState('');
  const matching = shapes.filter(({ name }) => searchKey(name).includes(search));
  const firstMatches = matching.slice(0, MOST_LISTED);
  const listed = [...picked.filter((shape) => !firstMatches.includes(shape)), ...firstMatches];
  const toggle = (shape) =>
    onChange(picked.includes(shape) ? picked.filter((each) => each !== shape) : [...picked, shape]);
  const inView = [picked, matching, shapes].find((some) => some.length).map(({ geometry }) => geometry);

  return (
    <Grid gap="lg">
      <Grid.Col span={{ base: 12, md: 4 }}>
        <Panel h="100%" gap="xs">
          {naming}
          <SearchField w="100%" label={t('import.search')} onSearch={(text) => setSearch(searchKey(text))} />
          <ScrollArea h={305} type="auto">
            {listed.map((shape) => (
              <Checkbox
                key={shape.id}
                p={6}
                label={<UserText>{shape.name}</UserText>}
                checked={picked.includes(shape)}
                onChange={() => toggle(shape)}
              />
            ))}
          </ScrollArea>
          <Text size="xs" c="dimmed">
            {t('import.listed', { listed: listed.length, all: shapes.length })}
          </Text>
        </Panel>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 8 }}>
        <Panel
          title={t('import.picked', { number: picked.length })}
          hint={merged ? <PlaceCheck shape={merged} /> : t('import.pickHint')}
          actions={children}
        >
          <OutlineMap label={t('import.shapes')} shapes={inView} height={480} margin={merged ? 130 : 20}>
            {shapes.map((shape) => (
              <Outline
                key={shape.id}
                shape={shape.geometry}
                name={shape.name}
                chosen={false}
                onClick={() => toggle(shape)}
              />
            ))}
            <Outline shape={merged} />
          </OutlineMap>
        </Panel>
      </Grid.Col>
    </Grid>
  );
}
