import { ColorSwatch, Group } from '@mantine/core';
import { dropOf, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoStorefront } from 'react-icons/io5';
import { Panel } from '../../components/index.js';
import { Line, Outline, OutlineName, Pin } from '../../components/map/Layers.jsx';
import { OutlineMap } from '../../components/map/OutlineMap.jsx';
import { useAreaShape, useFormat, useOpen } from '../../hooks/index.js';
import { useOpenShapes } from '../areas/useOpenShapes.js';
import { captainIcon, captainTone, orderTone } from './looks.js';

/** Past this many pins, those that are not in trouble shrink to dots. */
const CROWD = 60;
/** Past this many orders in trouble, their names would hide the map. */
const MOST_NAMED = 8;
const LEGEND = {
  success: 'availability.online',
  info: 'availability.on_delivery',
  warning: 'availability.on_break',
  quiet: 'silent',
  accent: 'orders:customer',
};

export function BoardMap({ board: { areaId, captains, orders }, pointedAt, onChooseArea }) {
  const { t } = useTranslation('board');
  const open = useOpen();
  const { localized } = useFormat();
  const shape = useAreaShape(areaId);
  const openAreas = useOpenShapes({ enabled: !areaId });
  // The view of all areas opens on those with work in them, since one idle city far away would shrink them to a dot.
  const [busyIds] = useState(() => new Set([...captains, ...orders].map((each) => each.areaId)));
  const busyAreas = openAreas?.filter(({ id }) => busyIds.has(id));
  const shapes =
    areaId || !openAreas ? [shape] : (busyAreas.length ? busyAreas : openAreas).map(({ polygon }) => polygon);
  const fewInTrouble = orders.filter((order) => orderTone(order) === 'danger').length <= MOST_NAMED;
  const standsOut = (id, tone) => captains.length + orders.length <= CROWD || tone === 'danger' || id === pointedAt;

  const pin = (id, tone, icon) => ({
    color: tone === 'neutral' ? 'quiet' : tone,
    named: (tone === 'danger' && fewInTrouble) || id === pointedAt,
    pulse: tone === 'danger' || id === pointedAt,
    ...(standsOut(id, tone) ? { icon } : { size: 12 }),
  });

  return (
    <Panel p="sm" gap="xs" flex={1} mih={0}>
      <OutlineMap label={t('outline')} shapes={shapes} height="100%" margin={24}>
        <Outline shape={shape} />
        {!areaId &&
          openAreas?.map((area) => (
            <Fragment key={area.id}>
              <Outline shape={area.polygon} name={localized(area)} onClick={() => onChooseArea(area.id)} />
              <OutlineName shape={area.polygon}>{localized(area)}</OutlineName>
            </Fragment>
          ))}
        {orders.map((order) => (
          <Fragment key={order.id}>
            {standsOut(order.id, orderTone(order)) && (
              <>
                <Line through={[storeOf(order), dropOf(order)]} dashed />
                <Pin at={dropOf(order)} color="accent" size={13} name={order.dropAddress} />
              </>
            )}
            <Pin
              at={storeOf(order)}
              name={order.storeName}
              square
              onClick={() => open(`/orders/${order.id}`)}
              {...pin(order.id, orderTone(order), IoStorefront)}
            />
          </Fragment>
        ))}
        {captains
          .filter(({ lat }) => lat !== null)
          .map((captain) => (
            <Pin
              key={captain.id}
              at={captain}
              name={captain.name}
              onClick={() => open(`/captains/${captain.id}`)}
              {...pin(captain.id, captainTone(captain), captainIcon(captain))}
            />
          ))}
      </OutlineMap>
      <Group gap="sm" justify="center" fz="xs" c="dimmed">
        {Object.entries(LEGEND).map(([color, words]) => (
          <Group key={color} gap={5}>
            <ColorSwatch color={`var(--${color})`} size={10} withShadow={false} />
            {t(words)}
          </Group>
        ))}
        <Group gap={5}>
          <IoStorefront />
          {t('orders:store')}
        </Group>
      </Group>
    </Panel>
  );
}
