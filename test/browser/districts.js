import { square } from '../support/server.js';

export const KARNAK = { lat: 25.72, lng: 32.66 };
export const AWAMIYA = { lat: 25.68, lng: 32.65 };
export const QURNA = { lat: 25.72, lng: 32.6 };

const features = Object.entries({ Karnak: KARNAK, Awamiya: AWAMIYA, Qurna: QURNA }).map(([shapeName, centre]) => ({
  type: 'Feature',
  properties: { shapeName },
  geometry: square(centre, 0.02),
}));

const placemarkOf = ({ properties, geometry }) =>
  `<Placemark><name>${properties.shapeName}</name><Polygon><outerBoundaryIs><LinearRing>
     <coordinates>${geometry.coordinates[0].join(' ')}</coordinates>
   </LinearRing></outerBoundaryIs></Polygon></Placemark>`;

export const DISTRICTS_AS_KML = `<kml xmlns="http://www.opengis.net/kml/2.2">${features.map(placemarkOf).join('')}</kml>`;

/** Gives the console's area import a file: by default three squares around Luxor, of which the first two touch. */
export async function chooseDistricts(desk, text = JSON.stringify({ type: 'FeatureCollection', features })) {
  const file = { name: 'luxor.geojson', mimeType: 'application/geo+json', buffer: Buffer.from(text) };
  await desk.page.locator('input[type=file]').setInputFiles(file);
}
