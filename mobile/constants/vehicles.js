export const VEHICLE_ICONS = { motorbike: 'speedometer', bicycle: 'bicycle', car: 'car' };
