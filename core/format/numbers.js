import { toEgp, toPiastres } from '../rules/money.js';
import { formatMobile } from '../rules/typing.js';
import { isolate, isRtlLanguage } from './direction.js';
import { words } from './words.js';

const decimals = (minimumFractionDigits, maximumFractionDigits) =>
  new Intl.NumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits });
const upToOne = decimals(0, 1);
const upToTwo = decimals(0, 2);
const upToThree = decimals(0, 3);
const asSent = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 12 });
const exactlyTwo = decimals(2, 2);

/** A line never breaks between a figure and its unit. */
export const withUnit = (figure, unit) => `${figure}\u00a0${unit}`;

export function numberFormats(language) {
  const { currency, km, kg } = words[language];
  const ltr = isRtlLanguage(language) ? isolate : String;

  /** Pounds with no currency: 40, 1,250.50 or −4, and +40 when `signed`. */
  function amount(egp, { signed = false } = {}) {
    const piastres = toPiastres(egp);
    const figure = (piastres % 100 ? exactlyTwo : upToTwo).format(toEgp(Math.abs(piastres)));
    if (piastres < 0) return ltr(`−${figure}`);
    return signed && piastres > 0 ? ltr(`+${figure}`) : figure;
  }

  return {
    currency,
    amount,
    ltr,
    money: (egp, options) => withUnit(amount(egp, options), currency),
    number: (value) => (value < 0 ? ltr(`−${upToTwo.format(-value)}`) : upToTwo.format(value)),
    quantity: (value) => asSent.format(value),
    percent: (value) => ltr(`${upToTwo.format(value)}%`),
    km: (value) => withUnit(upToOne.format(value), km),
    kg: (value) => withUnit(upToThree.format(value), kg),
    phone: (e164) => ltr(formatMobile(e164).replace(/^\+20/, '0').replace(/ /g, '\u00a0')),
  };
}
