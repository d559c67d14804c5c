import { MOTORBIKE } from '@sekka/core/design/motorbike.js';

/** It takes the same props as an icon of react-icons. */
export function MotorbikeIcon({ size = '1em', ...props }) {
  return (
    <svg width={size} height={size} viewBox={MOTORBIKE.viewBox} {...props}>
      <path d={MOTORBIKE.body} fill="currentColor" />
      <path d={MOTORBIKE.lines} fill="none" stroke="currentColor" {...MOTORBIKE.stroke} />
    </svg>
  );
}
