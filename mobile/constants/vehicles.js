export const VEHICLE_ICONS = { motorbike: 'motorbike', bicycle: 'bicycle', car: 'car' };
