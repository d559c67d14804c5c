import { tidy } from '@sekka/core/rules/typing.js';

const DEGREES = String.raw`(\d\d\.\d+)`;

/** In a map link the pin comes before the middle of the view, which follows the @. */
const DECIMAL_SPELLINGS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  String.raw`[?&](?:q|query|ll|destination|daddr)=(?:loc:)?${DEGREES},[+\s]*${DEGREES}`,
  `(?:@|geo:)${DEGREES},${DEGREES}`,
  String.raw`^\(?${DEGREES}°?\s*N?[,;\s]+${DEGREES}°?\s*E?\)?$`,
  String.raw`^(\d\d,\d+)[,;]?[;\s]+(\d\d,\d+)$`,
].map((spelling) => new RegExp(spelling, 'i'));

const SIXTIETHS = /(\d+)°\s*(\d+)['′]\s*([\d.]+)["″]\s*N[,+\s]*(\d+)°\s*(\d+)['′]\s*([\d.]+)["″]\s*E/i;
const fromSixtieths = ([degrees, minutes, seconds]) => Number((+degrees + minutes / 60 + seconds / 3600).toFixed(6));

export const isInEgypt = ({ lat, lng }) => lat > 21 && lat < 32.5 && lng > 24 && lng < 37.5;

/** `{ lat, lng }` from coordinates or a map link as Google Maps and WhatsApp give them, or null. */
export function parsePlace(text) {
  const typed = tidy(text).replace(/٫/g, '.').replace(/،|%2C/gi, ',').replace(/%20/g, ' ');
  const decimal = DECIMAL_SPELLINGS.map((spelling) => spelling.exec(typed)).find(Boolean);
  const sixtieths = SIXTIETHS.exec(typed);
  if (!decimal && !sixtieths) return null;
  const [lat, lng] = decimal
    ? decimal.slice(1).map((part) => Number(part.replace(',', '.')))
    : [sixtieths.slice(1, 4), sixtieths.slice(4)].map(fromSixtieths);
  return { lat, lng };
}

export const writePlace = ({ lat, lng }) => `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;

/** A link that staff follow or pass to an ambulance. The console itself loads nothing from it. */
export const mapLink = ({ lat, lng }) => `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
