import { IoBicycle, IoCar } from 'react-icons/io5';
import { MotorbikeIcon } from '../../components/MotorbikeIcon.jsx';
import { TONES } from '../../components/StatusBadge.jsx';

const VEHICLE_ICONS = { motorbike: MotorbikeIcon, bicycle: IoBicycle, car: IoCar };

/** A captain or an order wears the same icon and tone on the map and in the list beside it. */
export const captainIcon = ({ vehicleType }) => VEHICLE_ICONS[vehicleType];

export function captainTone({ emergency, silent, mocked, availability }) {
  if (emergency) return 'danger';
  return (!silent && !mocked && TONES.availability[availability]) || 'neutral';
}

export function orderTone({ emergency, stuckAt, lateness, captainId }) {
  if (emergency || stuckAt || lateness === 'late') return 'danger';
  return captainId && !lateness ? 'neutral' : 'warning';
}
