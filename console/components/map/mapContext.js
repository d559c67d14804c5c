import { createContext, useContext, useEffect } from 'react';

/** The Leaflet map that a layer belongs to. */
export const MapContext = createContext(null);

export const useMap = () => useContext(MapContext);

/** Keeps a Leaflet layer, if there is one, on the map while the caller is mounted. */
export function useLayer(layer) {
  const map = useMap();
  useEffect(() => {
    layer?.addTo(map);
    return () => void layer?.remove();
  }, [map, layer]);
}
