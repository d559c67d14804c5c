import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';

/** Under this, a distance is told in words, since it would round to nothing. */
export const NEARBY_KM = 0.1;

/** The captain's `{ lat, lng }`, or null while it is not known. */
export const usePosition = () => useStore(useServices().location.store, (state) => state.position);

/** In a straight line, or null while the captain's position is not known. */
export function useKmTo(place) {
  const position = usePosition();
  return position && kmBetween(position, place);
}
