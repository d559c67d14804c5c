const MAPBOX_STYLES = { light: 'streets-v12', dark: 'dark-v11' };

/**
 * Where the console's maps get their streets, as `{ url, isMapbox }`. The company's own address comes before Mapbox.
 * With neither set it is null, and the console asks nobody for tiles.
 */
export function tileSourceOf({ mapTilesUrl, mapboxToken }, colorScheme = 'light') {
  if (mapTilesUrl) return { url: mapTilesUrl, isMapbox: false };
  if (!mapboxToken) return null;
  const style = `https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLES[colorScheme]}`;
  return { url: `${style}/tiles/512/{z}/{x}/{y}{r}?access_token=${mapboxToken}`, isMapbox: true };
}
