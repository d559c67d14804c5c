/** Rough outlines, good enough to work in. Points are [lng, lat]. */
const outline = (...points) => ({ type: 'Polygon', coordinates: [[...points, points[0]]] });

const CORNERS = [
  [-1, -0.5],
  [-0.3, -1],
  [0.7, -0.85],
  [1, 0.1],
  [0.55, 0.95],
  [-0.4, 1],
  [-0.95, 0.45],
];

function district(governorateId, nameAr, nameEn, { lat, lng, span = 0.025, open = true }) {
  const polygon = outline(...CORNERS.map(([x, y]) => [+(lng + x * span).toFixed(5), +(lat + y * span).toFixed(5)]));
  return { governorateId, nameAr, nameEn, open, polygon };
}

/** The middle of the first area, in which the test captains work. */
export const HOME_POSITION = { lat: 30.0566, lng: 31.3404 };

export const SEED_AREAS = [
  district(1, 'مدينة نصر', 'Nasr City', { ...HOME_POSITION, span: 0.03 }),
  district(1, 'وسط البلد', 'Downtown', { lat: 30.0478, lng: 31.2456, span: 0.022 }),
  district(1, 'مصر الجديدة', 'Heliopolis', { lat: 30.1075, lng: 31.335, span: 0.02 }),
  district(1, 'المعادي', 'Maadi', { lat: 29.9626, lng: 31.2697 }),
  district(1, 'التجمع الخامس', 'Fifth Settlement', { lat: 30.0084, lng: 31.4285, open: false }),
  district(2, 'الدقي والمهندسين', 'Dokki and Mohandessin', { lat: 30.047, lng: 31.202, span: 0.021 }),
  district(2, 'الشيخ زايد', 'Sheikh Zayed', { lat: 30.044, lng: 30.983, open: false }),
  district(3, 'سموحة وسيدي جابر', 'Smouha and Sidi Gaber', { lat: 31.208, lng: 29.94, span: 0.03 }),
  district(5, 'المنصورة', 'Mansoura', { lat: 31.04, lng: 31.38, open: false }),
  district(7, 'طنطا', 'Tanta', { lat: 30.79, lng: 31, open: false }),
];
