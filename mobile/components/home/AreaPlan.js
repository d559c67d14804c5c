import { ringsOf } from '@sekka/core/rules/places/areaShape.js';
import { useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../context/ServicesContext.js';
import { useTheme } from '../../context/ThemeContext.js';

const SIZE = 84;
const MARGIN = 10;

/** The outline fitted into the square, and a function that places a point in it, or at its edge if it is further. */
function planOf(polygon) {
  const rings = ringsOf(polygon);
  const [lngs, lats] = [0, 1].map((axis) => rings.flat().map((corner) => corner[axis]));
  const middle = (values) => (Math.max(...values) + Math.min(...values)) / 2;
  const span = (values) => Math.max(...values) - Math.min(...values);
  const centre = { lng: middle(lngs), lat: middle(lats) };
  const eastward = Math.cos((centre.lat * Math.PI) / 180);
  const scale = (SIZE - 2 * MARGIN) / Math.max(span(lngs) * eastward, span(lats));

  function place([lng, lat]) {
    const offsets = [(lng - centre.lng) * eastward * scale, (centre.lat - lat) * scale];
    const beyond = Math.max(1, ...offsets.map((offset) => Math.abs(offset) / (SIZE / 2 - MARGIN / 2)));
    return offsets.map((offset) => Math.round(SIZE / 2 + offset / beyond));
  }
  return { place, path: rings.map((ring) => `M${ring.map(place).join('L')}z`).join('') };
}

/** The real outline of the captain's area, with a dot where they are. */
export function AreaPlan({ polygon }) {
  const { colors } = useTheme();
  const { place, path } = useMemo(() => planOf(polygon), [polygon]);
  const spotOf = useShallow(({ position }) => position && place([position.lng, position.lat]));
  const spot = useStore(useServices().location.store, spotOf);
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Path
        d={path}
        fillRule="evenodd"
        fill={`${colors.accent}33`}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {spot && <Circle cx={spot[0]} cy={spot[1]} r={5} fill={colors.onHero} />}
    </Svg>
  );
}
