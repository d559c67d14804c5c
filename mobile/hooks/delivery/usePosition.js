import { kmBetween } from '@sekka/core/rules/geo.js';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';

/** The captain's `{ lat, lng }`, or null while it is not known. */
export const usePosition = () => useStore(useServices().location.store, (state) => state.position);

/** In a straight line, or null while the captain's position is not known. */
export function useKmTo(place) {
  const position = usePosition();
  return position && kmBetween(position, place);
}
