import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { CUSTOMERS, DOOR_NOTES, STORES, STREETS, STREETS_ANYWHERE } from './catalogue.js';
import { between, oneOf, wholeBetween } from './chance.js';
import { isInside, middleOf, moved } from './geometry.js';

const ROAD_OVER_STRAIGHT_LINE = 1.3;
const DELIVERY_FEE_EGP = 15;

const rounded = (value, digits) => Number(value.toFixed(digits));
const madeUpMobile = () => `0100000${wholeBetween(1000, 9999)}`;

function near(point, minKm, maxKm) {
  const { lat, lng } = moved(point, between(minKm, maxKm), between(0, 2 * Math.PI));
  return { lat: rounded(lat, 5), lng: rounded(lng, 5) };
}

/**
 * A body for POST /platform/orders that a bicycle could carry, from a store near `position`, or near the middle of the
 * area if that is outside it. By `payment`, the captain pays the store and collects (cash), moves no cash (prepaid), or
 * only collects, and so ends up owing (collect).
 */
export function sampleOrder({ area, position, payment = 'cash' }) {
  const middle = middleOf(area.polygon);
  const sites = [near(position ?? middle, 0.4, 1.1), near(middle, 0.4, 1.1), middle];
  const store = sites.find((site) => isInside(site, area.polygon));
  const drop = near(store, 0.9, 2.6);
  const distanceKm = rounded(kmBetween(store, drop) * ROAD_OVER_STRAIGHT_LINE, 1);
  const address = () =>
    `${wholeBetween(3, 120)} شارع ${oneOf(STREETS[area.nameEn] ?? STREETS_ANYWHERE)}، ${area.nameAr}`;

  const { name: storeName, goods } = oneOf(STORES);
  const basket = goods
    .slice(0, wholeBetween(2, 4))
    .map(([name, egp, kg]) => ({ name, egp, kg, qty: wholeBetween(1, 3) }));
  const total = (measure) => basket.reduce((sum, line) => sum + line[measure] * line.qty, 0);
  const earningEgp = Math.round(25 + 6 * distanceKm);

  return {
    externalId: `SK-${wholeBetween(1_000_000, 9_999_999)}`,
    storeName,
    storeAddress: address(),
    storePhone: madeUpMobile(),
    storeLat: store.lat,
    storeLng: store.lng,
    dropLat: drop.lat,
    dropLng: drop.lng,
    dropAddress: address(),
    dropNote: oneOf(DOOR_NOTES),
    customerName: oneOf(CUSTOMERS),
    customerPhone: madeUpMobile(),
    distanceKm,
    earningEgp,
    cashToStoreEgp: payment === 'cash' ? total('egp') : 0,
    cashToCollectEgp: payment === 'prepaid' ? 0 : total('egp') + DELIVERY_FEE_EGP,
    items: basket.map(({ name, qty }) => ({ name, qty })),
    weightKg: rounded(total('kg'), 1),
  };
}
