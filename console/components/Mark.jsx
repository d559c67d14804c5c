import { mark } from '@sekka/core/design/mark.js';
import { brand } from '@sekka/core/design/tokens.js';

const { grid, corner, road, lane, door } = mark;

export const Mark = ({ size }) => (
  <svg width={size} height={size} viewBox={`0 0 ${grid} ${grid}`} fill="none" strokeLinecap="round" aria-hidden>
    <rect width={grid} height={grid} rx={corner} fill={brand.orange} />
    <path d={road.d} stroke={brand.ink} strokeWidth={road.width} />
    <path d={road.d} stroke={brand.white} strokeWidth={lane.width} strokeDasharray={lane.dashes} />
    <circle {...door} fill={brand.white} />
  </svg>
);
