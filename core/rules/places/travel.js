/** The minutes from reaching a store or a door to leaving it again: parking, paying and handing over. */
export const STOP_MINUTES = 4;

/** How long a ride takes at the vehicle's usual speed. The result is not rounded. */
export const rideMinutes = (km, vehicleType, settings) => (km / settings[`${vehicleType}Kmh`]) * 60;

/** How far away a store may be for its order to be offered to a captain with this vehicle. */
export const reachKm = (vehicleType, settings) =>
  vehicleType === 'bicycle' ? settings.bicycleReachKm : settings.motorReachKm;
